import { inbox, openWithSupport } from '../../api/messages';
import { ListScreen } from '../../components/layout/ListScreen';
import {
  ConversationRow,
  MessageButton,
} from '../../components/messages/Inbox';
import { usePages } from '../../hooks/useRead';

export const MessagesScreen = () => (
  <ListScreen
    title="Messages"
    pages={usePages(inbox)}
    header={
      <MessageButton
        icon="help-buoy-outline"
        label="Contact support"
        open={openWithSupport}
      />
    }
    empty={{
      icon: 'chatbubbles-outline',
      title: 'No messages yet',
      detail: 'Ask a lender about fit, styling or delivery from any piece.',
    }}
    renderItem={(item) => <ConversationRow conversation={item} />}
  />
);
