import { openClaims } from '../../api/renting';
import { Row } from '../../components/layout';
import { ListScreen } from '../../components/layout/ListScreen';
import { ClaimDetails } from '../../components/rentals/ClaimDetails';
import { Problems } from '../../components/rentals/Problems';
import { Terms } from '../../components/rentals/RentalParts';
import { Button, Facts, Notice, Panel } from '../../components/ui';
import { TERMS } from '../../generated/terms';
import { useMoney } from '../../hooks/useClub';
import { usePages } from '../../hooks/useRead';
import { dateAndTime } from '../../utils/wording';
import { Verdicts } from './components/Verdicts';

function ClaimCard({ claim }) {
  const { rental } = claim;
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
      <ClaimDetails claim={claim} delivery={rental.delivery} />
      <Problems rental={rental} />
      <Row gap={8}>
        <Button
          compact
          label="See listing"
          to={['Item', { id: rental.listingId }]}
        />
        <Button compact label="See rental" to={['Rental', { id: rental.id }]} />
      </Row>
      {claim.isForAnotherAdmin ? (
        <Notice text="This rental is your own, so another admin decides." />
      ) : (
        <Verdicts claim={claim} />
      )}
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
