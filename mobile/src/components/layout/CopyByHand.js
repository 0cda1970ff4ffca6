import { showUncopied } from '../../stores/overlays';
import { onSignOut } from '../../stores/session';
import { Input } from '../form/Input';
import { Button, Sheet, Text } from '../ui';

const close = () => showUncopied(null);

// The text can be an invitation or a reset link.
onSignOut(close);

export const CopyByHand = ({ text }) => (
  <Sheet title="Copy this by hand" onClose={close}>
    <Text tone="quiet">
      Your browser would not let us copy it. Select the text, then choose Copy.
    </Text>
    <Input
      multiline
      readOnly
      autoFocus
      selectTextOnFocus
      aria-label="Text to copy"
      value={text}
      style={{ height: 200 }}
    />
    <Button label="Done" onPress={close} />
  </Sheet>
);
