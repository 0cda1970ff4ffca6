import { inbox, openWithSupport } from '../../api/messages';
import { Screen } from '../../components/layout';
import { Inbox, MessageButton } from '../../components/messages/Inbox';
import { EmptyState } from '../../components/ui';

export const MessagesScreen = () => (
  <Screen title="Messages" width="list" hasOwnScroll>
    <Inbox
      source={inbox}
      header={
        <MessageButton
          icon="help-buoy-outline"
          label="Contact support"
          open={openWithSupport}
        />
      }
      empty={
        <EmptyState
          icon="chatbubbles-outline"
          title="No messages yet"
          detail="Ask a lender about fit, styling or delivery from any piece."
        />
      }
    />
  </Screen>
);
