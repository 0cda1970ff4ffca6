import { displayCode } from '../../utils/inviteCodes';
import { Row } from '../layout';
import { Pill, Text } from '../ui';

const TONES = { active: 'good', used: 'accent', expired: 'quiet' };

export const InviteCode = ({ code, status, revoked }) => (
  <Row spread wrap>
    <Text
      variant="code"
      tone={status === 'active' ? 'text' : 'quiet'}
      selectable
    >
      {displayCode(code)}
    </Text>
    <Pill label={revoked ? 'revoked' : status} tone={TONES[status]} />
  </Row>
);
