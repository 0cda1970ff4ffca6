import { Row } from '../../../components/layout';
import { Button, Quiet } from '../../../components/ui';
import { CloseButton } from './CloseButton';

export function ClosingBar({ selection }) {
  const count = selection.entries.length.toLocaleString();
  return (
    <Row spread wrap gap={8}>
      <Quiet role="status">{`${count} selected`}</Quiet>
      <Row gap={8}>
        <Button
          compact
          kind="link"
          label="Clear selection"
          onPress={selection.clear}
        />
        <CloseButton
          label={`Close ${count}`}
          enquiries={selection.entries}
          selection={selection}
        />
      </Row>
    </Row>
  );
}
