import { useState } from 'react';
import { createInvite, myInvites } from '../../api/entry';
import { Form, SubmitButton, TextField } from '../../components/form';
import { QrSheet } from '../../components/invites/QrSheet';
import { ListScreen } from '../../components/layout';
import { Heading, Panel, Quiet } from '../../components/ui';
import { InviteForm } from '../../generated/forms';
import { TERMS } from '../../generated/terms';
import { usePages } from '../../hooks/useRead';
import { useServerForm } from '../../hooks/useServerForm';
import { InviteCard } from './components/InviteCard';

function Allowance({ remaining }) {
  const isRationed = remaining !== null;
  const form = useServerForm({
    rules: InviteForm,
    submit: createInvite,
    onDone: () => form.reset(),
  });
  return (
    <Panel>
      <Heading>
        {isRationed
          ? `${remaining} of ${TERMS.codesPerMember} invites left`
          : 'Direct codes'}
      </Heading>
      <Quiet>
        {remaining === 0
          ? 'You have created all of your invites. Friends can still join the waitlist.'
          : `Each code lets one person in and lasts ${TERMS.codeDays} days. `}
        {remaining > 0 &&
          'An expired or revoked code does not come back, so create one when your friend is ready.'}
        {!isRationed && 'As an admin you have no limit.'}
      </Quiet>
      {remaining !== 0 && (
        <Form form={form}>
          <TextField
            name="label"
            label="Who is it for? (optional)"
            hint="Only you see this."
            autoCapitalize="words"
          />
          <SubmitButton icon="add" label="Create an invite" />
        </Form>
      )}
    </Panel>
  );
}

export function InvitesScreen() {
  const invites = usePages(myInvites);
  const remaining = invites.firstPage?.remaining;
  const [shownCode, setShownCode] = useState();
  const shown = invites.items.find(({ code }) => code === shownCode);
  return (
    <>
      <ListScreen
        title="Invites"
        width="form"
        pages={invites}
        header={invites.data && <Allowance remaining={remaining} />}
        empty={{
          icon: 'mail-open-outline',
          title: 'No invites yet',
          detail: 'Whose wardrobe would you love to borrow from?',
        }}
        renderItem={(invite) => (
          <InviteCard
            invite={invite}
            isRationed={remaining !== null}
            onShow={() => setShownCode(invite.code)}
          />
        )}
      />
      {shown && <QrSheet invite={shown} onClose={() => setShownCode(null)} />}
    </>
  );
}
