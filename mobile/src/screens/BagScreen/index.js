import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { bag as bagSource } from '../../api/renting';
import { Loaded, Screen } from '../../components/layout';
import { RentalCard } from '../../components/rentals/RentalParts';
import { Button, EmptyState, Notice } from '../../components/ui';
import { CheckoutForm } from '../../generated/forms';
import { useMoney } from '../../hooks/useClub';
import { useRead } from '../../hooks/useRead';
import { useBagChoices } from '../../stores/bag';
import { offerNotifications } from '../../stores/preferences';
import { parseCents } from '../../utils/money';
import { dateAndTime } from '../../utils/wording';
import { BagContents, isUnreadable } from './components/BagContents';
import { NO_MONEY_MOVES, PaymentSheet } from './components/PaymentSheet';

export function BagScreen({ navigation }) {
  const money = useMoney();
  const { creditsText } = useBagChoices();
  const [isPaying, setPaying] = useState(false);
  const [order, setOrder] = useState();
  const credits = Math.min(
    parseCents(creditsText) ?? 0,
    CheckoutForm.creditsCents.maximum,
  );
  const query = useRead({
    ...bagSource(credits),
    placeholderData: keepPreviousData,
  });
  const bag = query.data;

  function confirm(placed) {
    setOrder(placed);
    setPaying(false);
    useBagChoices.setState(useBagChoices.getInitialState());
    offerNotifications();
  }

  if (order) {
    return (
      <Screen
        title="Order confirmation"
        footer={
          <Button
            label="See my orders"
            onPress={() =>
              navigation.popTo('Tabs', {
                screen: 'Orders',
                params: { role: 'borrower' },
              })
            }
          />
        }
      >
        <EmptyState
          icon="checkmark-circle-outline"
          title="Your request is with the lender"
          detail="If she does not accept in time, you pay nothing."
        />
        {bag?.isPaymentSimulated && <Notice text={NO_MONEY_MOVES} />}
        {order.rentals.map((rental) => (
          <RentalCard
            key={rental.id}
            rental={rental}
            note={`${money(rental.paidCents)} · answer by ${dateAndTime(rental.dueAt)}`}
          />
        ))}
      </Screen>
    );
  }

  const footer = bag?.lines.length > 0 && (
    <Button
      writes
      label="Check out"
      disabled={query.isPlaceholderData || isUnreadable(creditsText)}
      onPress={() => setPaying(true)}
    />
  );
  return (
    <Screen title="Bag" footer={footer}>
      <Loaded query={query}>{() => <BagContents bag={bag} />}</Loaded>
      {isPaying && bag && (
        <PaymentSheet
          bag={bag}
          onPaid={confirm}
          onClose={() => setPaying(false)}
        />
      )}
    </Screen>
  );
}
