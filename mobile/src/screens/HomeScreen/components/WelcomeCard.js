import { View } from 'react-native';
import { Row, Stack } from '../../../components/layout';
import {
  Button,
  Heading,
  Icon,
  IconButton,
  Text,
} from '../../../components/ui';
import { TERMS } from '../../../generated/terms';
import { usePreferences } from '../../../stores/preferences';
import { useMe } from '../../../stores/session';
import { counted } from '../../../utils/wording';
import { useStyles } from '../HomeScreen.styles';

export function WelcomeCard({ inviterName, invitesMade, hasListed }) {
  const styles = useStyles();
  const { id, displayName } = useMe();
  const { welcomedIds } = usePreferences();
  if (welcomedIds.includes(id)) return null;
  const invitesLeft = TERMS.codesPerMember - invitesMade;
  const hasInvites = invitesLeft > 0;
  const dismiss = () =>
    usePreferences.setState({ welcomedIds: [...welcomedIds, id] });

  return (
    <View style={styles.mount}>
      <Stack gap={12} style={styles.welcome}>
        <Stack gap={4}>
          <Row gap={8}>
            <Icon name="sparkles" size={14} tone="brass" />
            <Text variant="caps" tone="brass">
              {"You're in"}
            </Text>
          </Row>
          <Heading
            variant="title"
            numberOfLines={2}
            style={styles.greeting}
          >{`Welcome, ${displayName}`}</Heading>
          <Text>
            {`${inviterName ?? 'The club'} invited you.`}
            {hasInvites &&
              ` You have ${counted(invitesLeft, 'invite')} of your own to give.`}
          </Text>
        </Stack>
        {(hasInvites || !hasListed) && (
          <Row wrap gap={8} style={styles.firstSteps}>
            {!hasListed && (
              <Button
                compact
                kind="primary"
                label="List your first piece"
                to="ListItem"
                style={styles.firstStep}
              />
            )}
            {hasInvites && (
              <Button
                compact
                label="Invite a friend"
                to="Invites"
                style={styles.firstStep}
              />
            )}
          </Row>
        )}
        <IconButton
          once
          kind="bare"
          icon="close"
          tone="quiet"
          label="Dismiss the welcome"
          style={styles.dismiss}
          onPress={dismiss}
        />
      </Stack>
    </View>
  );
}
