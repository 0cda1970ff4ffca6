import { useState } from 'react';
import { supportInbox } from '../../api/messages';
import { ListScreen } from '../../components/layout';
import { ConversationRow } from '../../components/messages/Inbox';
import { Segments } from '../../components/ui';
import { usePages } from '../../hooks/useRead';

const VIEWS = [
  { value: true, label: 'Waiting' },
  { value: false, label: 'All' },
];

export function SupportInboxScreen() {
  const [waiting, setWaiting] = useState(true);
  return (
    <ListScreen
      title="Support"
      pages={usePages(supportInbox(waiting))}
      header={
        <Segments
          label="Conversations"
          options={VIEWS}
          value={waiting}
          onChange={setWaiting}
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
