import { QrCode } from './QrCode';
import { Stack } from '../layout';
import { EmptyState, Quiet, Sheet, Text } from '../ui';
import { displayCode } from '../../utils/inviteCodes';

/** For inviting in person. The label is hers alone, so it is left off. */
export const QrSheet = ({ invite: { code, link, guest }, onClose }) => (
  <Sheet title="Invite in person" onClose={onClose}>
    {guest ? (
      <EmptyState
        icon="checkmark-circle-outline"
        title={`${guest.displayName} is in`}
      />
    ) : (
      <Stack centred>
        <QrCode text={link} label="QR code of the invitation" />
        <Text variant="code">{displayCode(code)}</Text>
        <Quiet centred>{"Ask her to point her phone's camera at this."}</Quiet>
      </Stack>
    )}
  </Sheet>
);
