import { actOnMember } from '../../api/account';
import { openAboutRental } from '../../api/messages';
import { rental as rentalSource } from '../../api/renting';
import { Loaded, Screen } from '../../components/layout';
import { MemberLink } from '../../components/members/MemberLink';
import { MessageButton } from '../../components/messages/Inbox';
import { ClaimDetails } from '../../components/rentals/ClaimDetails';
import {
  Amounts,
  RentalPill,
  Terms,
} from '../../components/rentals/RentalParts';
import { Facts, Heading, Icon, Notice, Panel, Text } from '../../components/ui';
import { RentalRole } from '../../generated/enums';
import { useMoney } from '../../hooks/useClub';
import { useRead } from '../../hooks/useRead';
import { labelOf } from '../../utils/labels';
import { Rulings } from './components/Rulings';
import { StepButton } from './components/StepButton';
import { Timeline } from './components/Timeline';
import { nextStepOf } from './nextStep';

const PAYMENTS = {
  authorised: 'Held, not yet charged',
  captured: 'Paid',
  voiding: 'Being released',
  voided: 'Not charged',
  refunding: 'Being refunded',
  refunded: 'Refunded',
};

const Statement = ({ heading, text }) =>
  text ? (
    <>
      <Text variant="strong">{heading}</Text>
      <Text selectable>{text}</Text>
    </>
  ) : null;

function Problem({
  rental: { problemNote, problemBy, ruling, lender, borrower },
}) {
  if (!problemNote && !ruling) return null;
  const reporter = [lender, borrower].find(({ id }) => id === problemBy);
  const heading = reporter
    ? `${reporter.displayName} reported a problem`
    : 'From the club';
  return (
    <Panel>
      <Statement heading={heading} text={problemNote} />
      <Statement heading="The club's decision" text={ruling} />
    </Panel>
  );
}

function RentalDetails({ rental }) {
  const money = useMoney();
  const { id, role } = rental;
  const isLender = role === 'lender';
  const nextStep = nextStepOf(rental);
  return (
    <>
      {nextStep ? <Notice {...nextStep} /> : null}
      <Panel to={['Item', { id: rental.listingId }]}>
        <Terms
          terms={rental}
          trailing={<Icon name="chevron-forward" size={18} tone="quiet" />}
        />
      </Panel>
      <Problem rental={rental} />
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
          <ClaimDetails claim={rental.claim} />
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
      {rental.actions.includes('problem') && (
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
  const steps = rental?.actions
    .filter((step) => step !== 'problem')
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
