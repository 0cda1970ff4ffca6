import { useState } from 'react';
import { createInvite, myInvites } from '../../api/invites';
import { Form, SubmitButton, TextField } from '../../components/form';
import { QrSheet } from '../../components/invites/QrSheet';
import { ListScreen } from '../../components/layout/ListScreen';
import { Button, Heading, Panel, Quiet } from '../../components/ui';
import { InviteForm } from '../../generated/forms';
import { TERMS } from '../../generated/terms';
import { usePages } from '../../hooks/useRead';
import { useServerForm } from '../../hooks/useServerForm';
import { InviteCard } from './components/InviteCard';

const AdminsWay = () => (
  <Panel>
    <Heading>You invite for the club</Heading>
    <Quiet>
      As an admin you have no limit, and you share your codes with the other
      admins.
    </Quiet>
    <Button label="Open Club codes" to="Codes" />
  </Panel>
);

function Allowance({ remaining }) {
  const form = useServerForm({
    rules: InviteForm,
    submit: createInvite,
    onDone: () => form.reset(),
  });
  return (
    <Panel>
      <Heading>
        {`${remaining} of ${TERMS.codesPerMember} invites left`}
      </Heading>
      <Quiet>
        {remaining === 0
          ? 'You have created all of your invites. Friends can still join the waitlist.'
          : `Each code lets one person in and lasts ${TERMS.codeDays} days. `}
        {remaining > 0 &&
          'An expired or revoked code does not come back, so create one when your friend is ready.'}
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
  const hasNoLimit = remaining === null;
  const [shownCode, setShownCode] = useState();
  const shown = invites.items.find(({ code }) => code === shownCode);
  return (
    <>
      <ListScreen
        title="Invites"
        width="form"
        pages={invites}
        header={
          hasNoLimit ? (
            <AdminsWay />
          ) : (
            invites.data && <Allowance remaining={remaining} />
          )
        }
        {...(hasNoLimit && { ListEmptyComponent: null })}
        empty={{
          icon: 'mail-open-outline',
          title: 'No invites yet',
          detail: 'Whose wardrobe would you love to borrow from?',
        }}
        renderItem={(invite) => (
          <InviteCard
            invite={invite}
            onShowQr={() => setShownCode(invite.code)}
          />
        )}
      />
      {shown && <QrSheet invite={shown} onClose={() => setShownCode(null)} />}
    </>
  );
}
