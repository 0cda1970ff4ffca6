import { useState } from 'react';
import { View } from 'react-native';
import { InviteActions } from '../../../components/invites/InviteActions';
import { Icon, Quiet, Text, Touchable } from '../../../components/ui';
import { displayCode } from '../../../utils/inviteCodes';
import { dateAndTime, daysLeft, shortDate } from '../../../utils/wording';
import { useStyles } from '../CodeBatchScreen.styles';

const Code = ({ code, status }) => (
  <Text
    variant="strong"
    tone={status === 'active' ? 'text' : 'quiet'}
    style={useStyles().code}
  >
    {displayCode(code)}
  </Text>
);

function Unused({ invite, startsOpen, onShowQr }) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(startsOpen);
  return (
    <>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.line}
      >
        <Code {...invite} />
        <Quiet>{daysLeft(invite.expiresAt)}</Quiet>
        <Icon
          name={isOpen ? 'chevron-up' : 'chevron-down'}
          size={18}
          tone="quiet"
        />
      </Touchable>
      {isOpen && (
        <View style={styles.actions}>
          <InviteActions invite={invite} onShowQr={onShowQr} />
        </View>
      )}
    </>
  );
}

const Used = ({ invite }) => (
  <Touchable to={['Member', { id: invite.guest.id }]} style={useStyles().line}>
    <Code {...invite} />
    <Text
      variant="label"
      tone="accent"
      numberOfLines={1}
    >{`${invite.guest.displayName} joined`}</Text>
    <Icon name="chevron-forward" size={18} tone="quiet" />
  </Touchable>
);

const Ended = ({ invite }) => (
  <View style={useStyles().line}>
    <Code {...invite} />
    <Quiet>{`${invite.revoked ? 'Revoked' : 'Expired'} on ${shortDate(invite.expiresAt)}`}</Quiet>
  </View>
);

const LINES = { active: Unused, used: Used, expired: Ended };

export function CodeRow(props) {
  const styles = useStyles();
  const { status, lotSize, creator, createdAt } = props.invite;
  const Line = LINES[status];
  return (
    <>
      {lotSize && (
        <Quiet
          style={styles.lot}
        >{`${lotSize} made by ${creator.displayName} · ${dateAndTime(createdAt)}`}</Quiet>
      )}
      <View style={styles.row}>
        <Line {...props} />
      </View>
    </>
  );
}
