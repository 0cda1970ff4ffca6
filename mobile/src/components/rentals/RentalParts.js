import { TERMS } from '../../generated/terms';
import { useMoney } from '../../hooks/useClub';
import { formatSpan } from '../../utils/days';
import { labelOf, statusLabel } from '../../utils/labels';
import { hasLapsed } from '../../utils/rentalWording';
import { Row } from '../layout';
import { PieceRow } from '../listings/PieceRow';
import { Facts, Notice, Panel, Pill, Quiet, Text } from '../ui';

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

export function RentalPill({ rental }) {
  const { status, delivery, hasProblem, isOverdue } = rental;
  if (hasLapsed(rental)) return <Pill label="Lapsed" />;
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

/** `step` is a line on what comes next, which stands out when it `isHers`. */
export const RentalCard = ({ rental, note, step, isNew }) => (
  <Panel to={['Rental', { id: rental.id }]}>
    <Terms
      terms={rental}
      trailing={isNew && <Pill label="New" tone="accent" />}
    />
    {step && (
      <Text
        variant={step.isHers ? 'label' : 'small'}
        tone={step.isHers ? 'accent' : 'quiet'}
      >
        {step.text}
      </Text>
    )}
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
