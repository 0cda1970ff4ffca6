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
import { Facts, Heading, Panel } from '../../components/ui';
import { useMoney } from '../../hooks/useClub';
import { useRead } from '../../hooks/useRead';
import { labelOf } from '../../services/labels';
import { StepButton } from './components/StepButton';
import { Timeline } from './components/Timeline';

function RentalDetails({ rental }) {
  const money = useMoney();
  const isLender = rental.role === 'lender';
  const otherRole = isLender ? 'borrower' : 'lender';

  return (
    <>
      <Panel>
        <Terms terms={rental} />
      </Panel>
      <Timeline rental={rental} />
      {rental.claim && (
        <Panel>
          <Heading>Fit claim</Heading>
          <ClaimDetails claim={rental.claim} />
        </Panel>
      )}
      <Panel>
        {!isLender && <Amounts of={rental} />}
        <Facts
          rows={[
            ['Price', isLender && money(rental.priceCents)],
            ['Your credits', isLender && money(rental.earningCents), 'strong'],
            ['Payment', rental.paymentStatus && labelOf(rental.paymentStatus)],
            ['Ship to', rental.address],
            ['Tracking out', rental.trackingOut],
            ['Tracking back', rental.trackingBack],
          ]}
        />
      </Panel>
      <Panel>
        <MemberLink person={rental[otherRole]} detail={labelOf(otherRole)} />
        <MessageButton
          label={`Message ${otherRole}`}
          open={(_, intent) => openAboutRental(rental.id, intent)}
        />
      </Panel>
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
  const steps = rental?.actions.map((step) => (
    <StepButton key={step} rental={rental} step={step} />
  ));
  return (
    <Screen
      title="Rental"
      actions={rental && <RentalPill status={rental.status} />}
      footer={steps?.length > 0 && steps}
    >
      <Loaded query={query}>{() => <RentalDetails rental={rental} />}</Loaded>
    </Screen>
  );
}
