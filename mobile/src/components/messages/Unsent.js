import { useUpload } from '../../services/attachments';
import { discard, hasFailed, post } from '../../services/outbox';
import { Row } from '../layout';
import { Button, Notice, Quiet } from '../ui';

function Sending({ uploadKey }) {
  const progress = useUpload(uploadKey)?.progress;
  return (
    <Quiet>Sending…{progress ? ` ${Math.round(progress * 100)}%` : ''}</Quiet>
  );
}

/** How a message in the outbox stands, with only those remedies that can work. */
export function Unsent({ message, closedBecause }) {
  const { text, uploadKey, failure, isRefused, isFinal } = message;
  if (!hasFailed(message)) return <Sending uploadKey={uploadKey} />;
  const outcome = isRefused
    ? 'This was not sent.'
    : 'This may not have been sent.';
  return (
    <Notice tone="bad" text={`${outcome} ${closedBecause ?? failure ?? ''}`}>
      <Row wrap gap={8}>
        {!closedBecause && !isFinal && (
          <Button
            compact
            writes
            label="Send again"
            onPress={() => post(message)}
          />
        )}
        {!closedBecause && Boolean(uploadKey && text.trim()) && (
          <Button
            compact
            writes
            label="Send without the photo"
            onPress={() => post({ ...message, uploadKey: null })}
          />
        )}
        <Button compact label="Remove" onPress={() => discard(message)} />
      </Row>
    </Notice>
  );
}
