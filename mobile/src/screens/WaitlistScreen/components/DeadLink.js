import { WriteButton } from '../../../components/door/WriteButton';
import { Button, EmptyState } from '../../../components/ui';
import { PasteLink } from './PasteLink';

/** It `hasAnother` where this device remembers a different link. */
export const DeadLink = ({ hasAnother, onLink, onClose }) => (
  <EmptyState
    icon="link-outline"
    title="This link no longer works"
    detail="It may be cut short or replaced, or the application was erased."
  >
    <Button
      label={hasAnother ? 'See your application' : 'Apply again'}
      onPress={onClose}
    />
    <WriteButton topic="link" kind="link" />
    <PasteLink label="Have a newer link? Open it" onLink={onLink} />
  </EmptyState>
);
