import { decideClaim, openClaims } from '../../api/renting';
import { FormSheetButton, TextField } from '../../components/form';
import { Row } from '../../components/layout';
import { ListScreen } from '../../components/layout/ListScreen';
import { ClaimDetails } from '../../components/rentals/ClaimDetails';
import { Terms } from '../../components/rentals/RentalParts';
import { ActionButton, Button, Facts, Panel } from '../../components/ui';
import { RulingForm } from '../../generated/forms';
import { TERMS } from '../../generated/terms';
import { useMoney } from '../../hooks/useClub';
import { usePages } from '../../hooks/useRead';
import { dateAndTime } from '../../utils/wording';

const APPROVE = {
  title: 'Approve this claim?',
  detail: 'The borrower is refunded in full, and the lender earns nothing.',
  yes: 'Approve and refund',
};

function ClaimCard({ claim }) {
  const { id, rental } = claim;
  const money = useMoney();
  const timeOf = (wanted) =>
    dateAndTime(
      rental.timeline.find(({ status }) => status === wanted)?.at ??
        claim.createdAt,
    );
  return (
    <Panel>
      <Terms terms={rental} />
      <Facts
        rows={[
          ['Refund', money(rental.priceCents + rental.feeCents), 'strong'],
          ['Borrower', rental.borrower.displayName],
          ['Lender', rental.lender.displayName],
          ['Sent', timeOf('shipped')],
          ['Received', timeOf('received')],
          ['Claimed', timeOf('claimed')],
          ['Approves itself', rental.dueAt && dateAndTime(rental.dueAt)],
        ]}
      />
      <ClaimDetails claim={claim} />
      <Row gap={8}>
        <Button
          compact
          label="See listing"
          to={['Item', { id: rental.listingId }]}
        />
        <Button compact label="See rental" to={['Rental', { id: rental.id }]} />
      </Row>
      <Row gap={8}>
        <ActionButton
          compact
          kind="primary"
          label="Approve"
          question={APPROVE}
          write={() => decideClaim(id, 'approve')}
        />
        <FormSheetButton
          button={{ compact: true, kind: 'danger', label: 'Reject' }}
          title="Reject this claim"
          submitLabel="Reject claim"
          rules={RulingForm}
          submit={(form) => decideClaim(id, 'reject', form)}
        >
          <TextField name="reason" multiline hint="Both members will see it." />
        </FormSheetButton>
      </Row>
    </Panel>
  );
}

export const ClaimsScreen = () => (
  <ListScreen
    title="Open claims"
    pages={usePages(openClaims)}
    empty={{
      icon: 'shield-checkmark-outline',
      title: 'No open claims',
      detail: `A claim approves itself after ${TERMS.claimDecisionHours} hours.`,
    }}
    renderItem={(claim) => <ClaimCard claim={claim} />}
  />
);
