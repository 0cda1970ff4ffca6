import { useNavigation } from '@react-navigation/native';
import { shortDate } from '../../utils/wording';
import { Row, Stack } from '../layout';
import { ActionButton, Badge, Panel, Quiet, Text } from '../ui';
import { Avatar } from '../ui/Avatar';
import { ClubMark, useClubOutline } from './ClubMark';

export const SUPPORT = { displayName: 'Club support', isClub: true };

export function ConversationRow({ conversation }) {
  const { id, listing, preview, unreadCount, lastMessageAt } = conversation;
  const other = conversation.other ?? SUPPORT;
  const clubOutline = useClubOutline();
  return (
    <Panel to={['Thread', { id }]} style={other.isClub && clubOutline}>
      <Row>
        <Avatar person={other} />
        <Stack grow gap={0}>
          <Row spread>
            <Text variant="strong" numberOfLines={1}>
              {other.displayName}
            </Text>
            <Quiet style={{ flexShrink: 0 }}>{shortDate(lastMessageAt)}</Quiet>
          </Row>
          {other.isClub && (
            <Row>
              <ClubMark />
            </Row>
          )}
          {listing && (
            <Quiet tone="accent" numberOfLines={1}>
              {listing.title}
            </Quiet>
          )}
          <Row spread>
            <Quiet tone={unreadCount ? 'text' : 'quiet'} numberOfLines={1}>
              {preview}
            </Quiet>
            <Badge count={unreadCount} />
          </Row>
        </Stack>
      </Row>
    </Panel>
  );
}

/** Opens the conversation that `open` finds or starts. */
export function MessageButton({ open, ...props }) {
  const navigation = useNavigation();
  return (
    <ActionButton
      kind="secondary"
      icon="chatbubble-outline"
      write={open}
      onDone={({ id }) => navigation.navigate('Thread', { id })}
      {...props}
    />
  );
}
