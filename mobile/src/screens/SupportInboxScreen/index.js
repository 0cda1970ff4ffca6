import { supportInbox } from '../../api/messages';
import { Screen } from '../../components/layout';
import { Inbox } from '../../components/messages/Inbox';
import { EmptyState } from '../../components/ui';

export const SupportInboxScreen = () => (
  <Screen title="Support" width="list" hasOwnScroll>
    <Inbox
      source={supportInbox}
      empty={
        <EmptyState
          icon="help-buoy-outline"
          title="No one has written"
          detail="All admins share this inbox."
        />
      }
    />
  </Screen>
);
