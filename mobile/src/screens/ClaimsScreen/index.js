import { decideClaim, openClaims } from '../../api/renting';
import { FormSheetButton, TextField } from '../../components/form';
import { PagedList, Row, Screen } from '../../components/layout';
import { ClaimDetails } from '../../components/rentals/ClaimDetails';
import { Terms } from '../../components/rentals/RentalParts';
import {
  ActionButton,
  EmptyState,
  Facts,
  Notice,
  Panel,
} from '../../components/ui';
import { ClaimRejectionForm } from '../../generated/forms';
import { TERMS } from '../../generated/terms';
import { usePages } from '../../hooks/useRead';
import { dateAndTime } from '../../services/wording';
import { useMe } from '../../stores/session';

const APPROVE = {
  title: 'Approve this claim?',
  detail: 'The borrower is refunded in full, and the lender earns nothing.',
  yes: 'Approve and refund',
};

function ClaimCard({ claim }) {
  const { id, rental } = claim;
  const isOwn = [rental.borrowerId, rental.lenderId].includes(useMe().id);
  return (
    <Panel>
      <Terms terms={rental} />
      <Facts
        rows={[
          ['Borrower', rental.borrower.displayName],
          ['Lender', rental.lender.displayName],
          ['Approves itself', dateAndTime(rental.dueAt)],
        ]}
      />
      <ClaimDetails claim={claim} />
      {isOwn ? (
        <Notice text="This is your own rental, so another admin must decide." />
      ) : (
        <Row gap={8}>
          <ActionButton
            compact
            label="Approve"
            question={APPROVE}
            write={() => decideClaim(id, 'approve')}
          />
          <FormSheetButton
            button={{ compact: true, kind: 'danger', label: 'Reject' }}
            title="Reject this claim"
            submitLabel="Reject claim"
            rules={ClaimRejectionForm}
            submit={(form) => decideClaim(id, 'reject', form)}
          >
            <TextField
              name="reason"
              multiline
              hint="Both members will see it."
            />
          </FormSheetButton>
        </Row>
      )}
    </Panel>
  );
}

export const ClaimsScreen = () => (
  <Screen title="Open claims" width="list" hasOwnScroll>
    <PagedList
      pages={usePages(openClaims)}
      empty={
        <EmptyState
          icon="shield-checkmark-outline"
          title="No open claims"
          detail={`A claim approves itself after ${TERMS.claimDecisionHours} hours.`}
        />
      }
      renderItem={(claim) => <ClaimCard claim={claim} />}
    />
  </Screen>
);
