import { View } from 'react-native';
import { corners, stylesHook, tint } from '../../theme';
import { longDate, timeOfDay } from '../../utils/wording';
import { Stack } from '../layout';
import { Icon, Quiet, Text } from '../ui';

const useStyles = stylesHook((colours) => ({
  mount: {
    padding: 5,
    borderRadius: corners.card,
    borderTopLeftRadius: 96,
    borderTopRightRadius: 96,
    borderWidth: 1,
    borderColor: colours.brass,
  },
  card: {
    paddingHorizontal: 20,
    paddingTop: 20,
    paddingBottom: 20,
    borderRadius: corners.panel,
    borderTopLeftRadius: 90,
    borderTopRightRadius: 90,
    backgroundColor: tint(colours.accent),
  },
  caps: { letterSpacing: 3 },
}));

export function Invitation({
  guestName,
  inviterName,
  isFounding,
  expiresAt,
  children,
}) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.mount}>
      <Stack centred gap={8} style={styles.card}>
        <Icon name="sparkles" tone="brass" />
        {guestName ? (
          <Text variant="caps" tone="brass" style={styles.caps}>
            {"You're invited"}
          </Text>
        ) : null}
        <Text variant="display" centred>
          {guestName ?? "You're invited"}
        </Text>
        <Text centred>
          {isFounding
            ? "This is the founder's invite. You will be the club's first admin."
            : `${inviterName ?? 'The club'} invited you to Peer Peer.`}
        </Text>
        <Quiet
          centred
        >{`Yours until ${longDate(expiresAt)}, ${timeOfDay(expiresAt)}`}</Quiet>
        {children}
      </Stack>
    </View>
  );
}
