import { useState } from 'react';
import { supportInbox } from '../../api/messages';
import { ListScreen } from '../../components/layout/ListScreen';
import { ConversationRow } from '../../components/messages/Inbox';
import { Segments } from '../../components/ui';
import { usePages } from '../../hooks/useRead';

export function SupportInboxScreen() {
  const [waiting, setWaiting] = useState(true);
  return (
    <ListScreen
      title="Support"
      pages={usePages(supportInbox(waiting))}
      header={
        <Segments
          label="Conversations"
          values={[true, false]}
          nameOf={(only) => (only ? 'Waiting' : 'All')}
          chosen={waiting}
          onPress={setWaiting}
        />
      }
      empty={{
        icon: 'help-buoy-outline',
        title: waiting
          ? 'No one is waiting for an answer'
          : 'No one has written',
        detail: 'All admins share this inbox.',
      }}
      renderItem={(item) => <ConversationRow conversation={item} />}
    />
  );
}
