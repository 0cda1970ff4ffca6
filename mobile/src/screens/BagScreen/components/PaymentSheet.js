import { useEffect, useState } from 'react';
import { checkOut } from '../../../api/renting';
import { FormSheet, TextField } from '../../../components/form';
import { Amounts, FitGuarantee } from '../../../components/rentals/RentalParts';
import { RulesLink } from '../../../components/rules/HouseRules';
import { Notice, Quiet } from '../../../components/ui';
import { CheckoutForm } from '../../../generated/forms';
import { useMoney } from '../../../hooks/useClub';
import { useBagChoices } from '../../../stores/bag';
import { dateAndTime } from '../../../utils/wording';

export const NO_MONEY_MOVES =
  'Payments here are simulated. No money moves, and no card is needed.';

export function PaymentSheet({ bag: latest, onPaid, onClose }) {
  // If a reply is lost, the bag empties while she is still waiting for her order.
  const [bag, setBag] = useState(latest);
  if (latest !== bag && latest.lines.length > 0) setBag(latest);
  const [awaitsOrder, setAwaitsOrder] = useState(false);
  const hasNothingToPay = latest.lines.length === 0 && !awaitsOrder;
  useEffect(() => {
    if (hasNothingToPay) onClose();
  }, [hasNothingToPay, onClose]);
  const money = useMoney();

  const ships = bag.lines.some(({ delivery }) => delivery === 'shipping');

  async function pay({ address }, intent) {
    if (address) useBagChoices.setState({ address });
    const send = () =>
      checkOut(
        {
          address,
          creditsCents: bag.creditsUsedCents,
          paidCents: bag.paidCents,
        },
        intent,
      );
    setAwaitsOrder(true);
    try {
      return await send().catch((error) =>
        error.isOutage ? send() : Promise.reject(error),
      );
    } catch (error) {
      if (!error.isOutage) setAwaitsOrder(false);
      throw error;
    }
  }

  return (
    <FormSheet
      title="Payment"
      submitLabel={`Pay ${money(bag.paidCents)}`}
      rules={
        ships ? { address: { ...CheckoutForm.address, required: true } } : {}
      }
      defaults={{
        address: useBagChoices.getState().address || bag.lastAddress,
      }}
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
        {`You are charged when the lender accepts. She has until ${dateAndTime(bag.answerBy)} to answer.`}
      </Quiet>
      <FitGuarantee />
      <RulesLink />
    </FormSheet>
  );
}
