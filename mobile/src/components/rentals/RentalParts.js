import { TERMS } from '../../generated/terms';
import { useMoney } from '../../hooks/useClub';
import { formatSpan } from '../../utils/days';
import { labelOf, statusLabel } from '../../utils/labels';
import { Row } from '../layout';
import { PieceRow } from '../listings/PieceRow';
import { Facts, Notice, Panel, Pill, Quiet } from '../ui';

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

export function RentalPill({
  rental: { status, delivery, hasProblem, isOverdue },
}) {
  if (hasProblem || isOverdue)
    return <Pill label={hasProblem ? 'Problem' : 'Overdue'} tone="bad" />;
  return (
    <Pill
      label={statusLabel(status, delivery)}
      tone={TONES[status] ?? 'accent'}
    />
  );
}

export const FitGuarantee = () => (
  <Notice
    icon="shield-checkmark"
    text={`Fit guarantee: if it doesn't fit or isn't as described, send it back within ${TERMS.claimHours} hours of receiving it for a full refund.`}
  />
);

export const RentalCard = ({ rental, note }) => (
  <Panel to={['Rental', { id: rental.id }]}>
    <Terms terms={rental} />
    <Row spread>
      <RentalPill rental={rental} />
      <Quiet>{note}</Quiet>
    </Row>
  </Panel>
);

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
