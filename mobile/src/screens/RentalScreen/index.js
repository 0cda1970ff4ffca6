import { actOnMember } from '../../api/account';
import { openAboutRental } from '../../api/messages';
import { rental as rentalSource } from '../../api/renting';
import { Loaded, Screen } from '../../components/layout';
import { MemberLink } from '../../components/members/MemberLink';
import { MessageButton } from '../../components/messages/Inbox';
import { ClaimDetails } from '../../components/rentals/ClaimDetails';
import { Problems, Statement } from '../../components/rentals/Problems';
import {
  Amounts,
  RentalPill,
  Terms,
} from '../../components/rentals/RentalParts';
import { Facts, Heading, Icon, Panel } from '../../components/ui';
import { RentalRole } from '../../generated/enums';
import { useMoney } from '../../hooks/useClub';
import { useRead } from '../../hooks/useRead';
import { labelOf } from '../../utils/labels';
import { Notices } from './components/Notices';
import { Rulings } from './components/Rulings';
import { answersClaim, StepButton } from './components/StepButton';
import { Timeline } from './components/Timeline';
import { useSeenRental } from './useSeenRental';

const PAYMENTS = {
  authorised: 'Held, not yet charged',
  captured: 'Paid',
  voiding: 'Being released',
  voided: 'Not charged',
  refunding: 'Being refunded',
  refunded: 'Refunded',
};

/** Reporting a problem is kept out of the way, at the end of the page. */
const isMainStep = (step, rental) => step !== 'problem' || answersClaim(rental);

function Dispute({ rental }) {
  const { problems, ruling } = rental;
  if (problems.length === 0 && !ruling) return null;
  return (
    <Panel>
      <Problems rental={rental} />
      {ruling ? (
        <Statement heading="The club's decision" text={ruling} />
      ) : null}
    </Panel>
  );
}

function RentalDetails({ rental }) {
  const money = useMoney();
  const { id, role } = rental;
  const isLender = role === 'lender';
  return (
    <>
      <Notices rental={rental} />
      <Panel to={['Item', { id: rental.listingId }]}>
        <Terms
          terms={rental}
          trailing={<Icon name="chevron-forward" size={18} tone="quiet" />}
        />
      </Panel>
      <Dispute rental={rental} />
      {rental.rulings.length > 0 && <Rulings rental={rental} />}
      <Panel>
        {!isLender && <Amounts of={rental} />}
        <Facts
          rows={[
            ['Price', isLender && money(rental.priceCents)],
            ['Your credits', isLender && money(rental.earningCents), 'strong'],
            ['Payment', PAYMENTS[rental.paymentStatus]],
            ['Ship to', rental.address],
            ['Send back to', rental.returnAddress],
            ['Tracking out', rental.trackingOut],
            ['Tracking back', rental.trackingBack],
          ]}
        />
      </Panel>
      {rental.claim && (
        <Panel>
          <Heading>Fit claim</Heading>
          <ClaimDetails claim={rental.claim} delivery={rental.delivery} />
        </Panel>
      )}
      <Timeline rental={rental} />
      {RentalRole.filter((side) => side !== role).map((side) => (
        <Panel key={side}>
          <MemberLink person={rental[side]} detail={labelOf(side)} />
          <MessageButton
            label={`Message ${side}`}
            open={(_, intent) =>
              role === 'admin'
                ? actOnMember(rental[side].id, 'conversation', intent)
                : openAboutRental(id, intent)
            }
          />
        </Panel>
      ))}
      {rental.actions.includes('problem') && !isMainStep('problem', rental) && (
        <StepButton rental={rental} step="problem" />
      )}
    </>
  );
}

export function RentalScreen({ route }) {
  // The claim window closes with no event to say so.
  const query = useRead({
    ...rentalSource(route.params.id),
    refetchInterval: 60_000,
  });
  const rental = query.data;
  useSeenRental(rental);
  const steps = rental?.actions
    .filter((step) => isMainStep(step, rental))
    .map((step) => <StepButton key={step} rental={rental} step={step} />);
  return (
    <Screen
      title="Rental"
      actions={rental && <RentalPill rental={rental} />}
      footer={steps?.length > 0 && steps}
    >
      <Loaded query={query}>{() => <RentalDetails rental={rental} />}</Loaded>
    </Screen>
  );
}
