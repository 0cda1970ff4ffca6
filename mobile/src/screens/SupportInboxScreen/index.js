import { useState } from 'react';
import { supportInbox } from '../../api/messages';
import { Screen } from '../../components/layout';
import { Inbox } from '../../components/messages/Inbox';
import { EmptyState, Segments } from '../../components/ui';

const VIEWS = [
  { value: true, label: 'Waiting' },
  { value: false, label: 'All' },
];

export function SupportInboxScreen() {
  const [waiting, setWaiting] = useState(true);
  return (
    <Screen title="Support" width="list" hasOwnScroll>
      <Inbox
        source={supportInbox(waiting)}
        header={
          <Segments
            label="Conversations"
            options={VIEWS}
            value={waiting}
            onChange={setWaiting}
          />
        }
        empty={
          <EmptyState
            icon="help-buoy-outline"
            title={
              waiting ? 'No one is waiting for an answer' : 'No one has written'
            }
            detail="All admins share this inbox."
          />
        }
      />
    </Screen>
  );
}
