import { View } from 'react-native';
import { useTheme } from '../../theme';
import { Row, Stack } from '../layout/Stack';
import { Button, Notice, Quiet } from '../ui';

/** A bar for each of `useUploads`' files on its way, and a retry for each that failed. */
export function UploadProgress({ uploads: { pending, retry, dismiss } }) {
  const { colours } = useTheme();
  return pending.map((upload) => {
    const { key, error, asset } = upload;
    const percent = Math.round(upload.progress * 100);
    if (error) {
      return (
        <Notice
          key={key}
          tone="bad"
          text={[asset.fileName, error.message].filter(Boolean).join(': ')}
        >
          <Row gap={8}>
            {error.isOutage && (
              <Button
                compact
                writes
                label="Retry upload"
                onPress={() => retry(upload)}
              />
            )}
            <Button compact label="Dismiss" onPress={() => dismiss(upload)} />
          </Row>
        </Notice>
      );
    }
    return (
      <Stack
        key={key}
        gap={4}
        role="progressbar"
        aria-label="Uploading"
        aria-valuenow={percent}
      >
        <Quiet>Uploading… {percent}%</Quiet>
        <View
          style={{
            height: 4,
            width: `${Math.max(percent, 2)}%`,
            borderRadius: 2,
            backgroundColor: colours.accent,
          }}
        />
      </Stack>
    );
  });
}
