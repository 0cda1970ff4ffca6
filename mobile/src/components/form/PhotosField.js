import { Platform, View } from 'react-native';
import { usePicker } from '../../hooks/usePicker';
import { pickFromLibrary, takePhoto } from '../../services/picking';
import { corners } from '../../theme';
import { Row } from '../layout/Stack';
import { Button, IconButton } from '../ui';
import { Photo } from '../ui/Photo';
import { FieldFrame, useField } from './Form';
import { UploadProgress } from './UploadProgress';
import { useFieldUploads } from './useFieldUploads';

const TILE = { width: 102, height: 136, borderRadius: corners.field };

export function PhotosField({ name = 'photoUrls', label, hint, hasCover }) {
  const { value: urls, onChange, form, rule, ...frame } = useField(name, label);
  const uploads = useFieldUploads(name, ({ url }) =>
    onChange([...form.getValues(name), url]),
  );
  const onTheirWay = uploads.pending.filter(
    ({ error }) => !error || error.isOutage,
  );
  const room = rule.maxItems - urls.length - onTheirWay.length;

  const pickWith = usePicker(name, (assets) => {
    // A browser's picker has no limit of its own.
    if (assets.length > room) {
      const message = `You chose ${assets.length}, but there is room for ${room}. The limit is ${rule.maxItems}.`;
      form.setError(name, { message });
    } else {
      form.clearErrors(name);
      uploads.add(assets);
    }
  });

  const button = { compact: true, writes: true, disabled: room <= 0 };
  return (
    <FieldFrame {...frame} hint={hint}>
      {urls.length > 0 && (
        <Row wrap gap={8}>
          {urls.map((url, index) => (
            <View key={url}>
              <Photo
                small
                url={url}
                label={`${frame.label} ${index + 1}`}
                style={TILE}
              />
              <IconButton
                icon="close"
                label={`Remove photo ${index + 1}`}
                onPress={() => onChange(urls.filter((other) => other !== url))}
                style={{ position: 'absolute', top: 2, right: 2 }}
              />
              {hasCover && index > 0 && (
                <IconButton
                  once
                  icon="star-outline"
                  label={`Make photo ${index + 1} the cover`}
                  onPress={() =>
                    onChange([url, ...urls.filter((other) => other !== url)])
                  }
                  style={{ position: 'absolute', bottom: 2, left: 2 }}
                />
              )}
            </View>
          ))}
        </Row>
      )}
      <UploadProgress uploads={uploads} />
      <Row wrap gap={8}>
        <Button
          {...button}
          icon="images-outline"
          label={rule.maxItems > 1 ? 'Choose photos' : 'Choose a photo'}
          onPress={() => pickWith(() => pickFromLibrary(room))}
        />
        {Platform.OS !== 'web' && (
          <Button
            {...button}
            icon="camera-outline"
            label="Take a photo"
            onPress={() => pickWith(() => takePhoto(room))}
          />
        )}
      </Row>
    </FieldFrame>
  );
}
