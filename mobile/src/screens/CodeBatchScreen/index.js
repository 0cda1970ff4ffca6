import { useState } from 'react';
import { codeBatch } from '../../api/invites';
import { NewCodesButton } from '../../components/invites/NewCodesButton';
import { QrSheet } from '../../components/invites/QrSheet';
import { ListScreen } from '../../components/layout/ListScreen';
import { Panel } from '../../components/ui';
import { Figures } from '../../components/ui/Figures';
import { useRead } from '../../hooks/useRead';
import { BatchTools } from './components/BatchTools';
import { CodeRow } from './components/CodeRow';

/** Marks the first of each lot made together, with the lot's size. */
function inLots(codes) {
  const sizes = {};
  for (const { createdAt } of codes)
    sizes[createdAt] = (sizes[createdAt] ?? 0) + 1;
  return codes.map((invite, index) =>
    invite.createdAt === codes[index - 1]?.createdAt
      ? invite
      : { ...invite, lotSize: sizes[invite.createdAt] },
  );
}

function Overview({ codes }) {
  const having = (status) => codes.filter((invite) => invite.status === status);
  const unused = having('active');
  const newestAt = codes[0].createdAt;
  return (
    <Panel>
      <Figures
        rows={[
          ['Joined', having('used').length],
          ['Unused', unused.length],
          ['Ended', having('expired').length],
        ]}
      />
      {unused.length > 0 && (
        // A top-up starts it afresh, on the newest.
        <BatchTools key={newestAt} unused={unused} newestAt={newestAt} />
      )}
    </Panel>
  );
}

export function CodeBatchScreen({ route }) {
  const { label } = route.params ?? {};
  const batch = useRead(codeBatch(label));
  const codes = inLots(batch.data ?? []);
  const [shownCode, setShownCode] = useState();
  const shown = codes.find(({ code }) => code === shownCode);
  return (
    <>
      <ListScreen
        title={label || 'No label'}
        actions={
          <NewCodesButton
            button={{ compact: true, icon: 'add', label: 'Add more' }}
            title="Add more codes"
            label={label}
          />
        }
        pages={{ ...batch, items: codes }}
        gap={0}
        header={codes.length > 0 && <Overview codes={codes} />}
        empty={{
          icon: 'ticket-outline',
          title: 'No codes here',
          detail: 'Press Add more to make some.',
        }}
        renderItem={(invite) => (
          <CodeRow
            invite={invite}
            startsOpen={invite === codes[0] && invite.lotSize === 1}
            onShowQr={() => setShownCode(invite.code)}
          />
        )}
      />
      {shown && <QrSheet invite={shown} onClose={() => setShownCode(null)} />}
    </>
  );
}
