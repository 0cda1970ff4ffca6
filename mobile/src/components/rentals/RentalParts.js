import { useNavigation } from '@react-navigation/native';
import { useMoney } from '../../hooks/useClub';
import { formatSpan } from '../../services/days';
import { labelOf } from '../../services/labels';
import { Row } from '../layout';
import { PieceRow } from '../listings/PieceRow';
import { Facts, Panel, Pill, Quiet } from '../ui';

const TONES = {
  requested: 'caution',
  claimed: 'caution',
  completed: 'good',
  declined: 'quiet',
  cancelled: 'quiet',
  refunded: 'quiet',
};

/** The piece, dates and delivery of a bag line or rental. */
export const Terms = ({ terms, trailing, children }) => (
  <PieceRow piece={terms} trailing={trailing}>
    <Quiet>{formatSpan(terms.startDate, terms.endDate)}</Quiet>
    <Quiet>{`${terms.periodDays} days · ${labelOf(terms.delivery)}`}</Quiet>
    {children}
  </PieceRow>
);

export const RentalPill = ({ status }) => (
  <Pill label={status} tone={TONES[status] ?? 'accent'} />
);

export function RentalCard({ rental, note }) {
  const navigation = useNavigation();
  return (
    <Panel onPress={() => navigation.navigate('Rental', { id: rental.id })}>
      <Terms terms={rental} />
      <Row spread>
        <RentalPill status={rental.status} />
        <Quiet>{note}</Quiet>
      </Row>
    </Panel>
  );
}

export function Amounts({
  of: { priceCents, feeCents, creditsUsedCents, paidCents },
}) {
  const money = useMoney();
  return (
    <Facts
      rows={[
        ['Subtotal', money(priceCents)],
        ['Service fee', money(feeCents)],
        ['Credits', creditsUsedCents > 0 && `−${money(creditsUsedCents)}`],
        ['Total', money(paidCents), 'strong'],
      ]}
    />
  );
}
