import { createInvite, myInvites } from '../../api/entry';
import { PagedList, Screen } from '../../components/layout';
import {
  ActionButton,
  EmptyState,
  Heading,
  Panel,
  Quiet,
} from '../../components/ui';
import { TERMS } from '../../generated/terms';
import { usePages } from '../../hooks/useRead';
import { InviteCard } from './components/InviteCard';

function Allowance({ remaining }) {
  const isRationed = remaining !== null;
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
      <ActionButton
        icon="add"
        label="Create an invite"
        disabled={remaining === 0}
        write={createInvite}
      />
    </Panel>
  );
}

export function InvitesScreen() {
  const invites = usePages(myInvites);
  const remaining = invites.firstPage?.remaining;
  return (
    <Screen title="Invites" hasOwnScroll>
      <PagedList
        pages={invites}
        header={invites.data && <Allowance remaining={remaining} />}
        empty={
          <EmptyState
            icon="mail-open-outline"
            title="No invites yet"
            detail="Whose wardrobe would you love to borrow from?"
          />
        }
        renderItem={(invite) => (
          <InviteCard invite={invite} isRationed={remaining !== null} />
        )}
      />
    </Screen>
  );
}
