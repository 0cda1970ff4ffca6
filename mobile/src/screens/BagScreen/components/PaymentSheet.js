import { checkOut } from '../../../api/renting';
import { FormSheet, TextField } from '../../../components/form';
import { Amounts } from '../../../components/rentals/RentalParts';
import { Notice, Quiet } from '../../../components/ui';
import { CheckoutForm } from '../../../generated/forms';
import { TERMS } from '../../../generated/terms';
import { useMoney } from '../../../hooks/useClub';
import { useBagChoices } from '../../../stores/bag';

export const NO_MONEY_MOVES =
  'Payments here are simulated. No money moves, and no card is needed.';

export function PaymentSheet({ bag, onPaid, onClose }) {
  const money = useMoney();

  const ships = bag.lines.some(({ delivery }) => delivery === 'shipping');

  function pay({ address }, intent) {
    if (address) useBagChoices.setState({ address });
    return checkOut(
      { address, creditsCents: bag.creditsUsedCents, paidCents: bag.paidCents },
      intent,
    );
  }

  return (
    <FormSheet
      title="Payment"
      submitLabel={`Pay ${money(bag.paidCents)}`}
      rules={
        ships ? { address: { ...CheckoutForm.address, required: true } } : {}
      }
      defaults={useBagChoices.getState()}
      submit={pay}
      onDone={onPaid}
      onClose={onClose}
    >
      {bag.isPaymentSimulated && <Notice text={NO_MONEY_MOVES} />}
      {ships && (
        <TextField
          name="address"
          multiline
          autoComplete="street-address"
          hint="The lender sees it only once she accepts."
        />
      )}
      <Amounts of={bag} />
      <Quiet>
        {`You are charged when the lender accepts. She has up to ${TERMS.answerHours} hours to answer.`}
      </Quiet>
    </FormSheet>
  );
}
