import { removeFromBag } from '../../../api/renting';
import { FieldFrame, Input } from '../../../components/form';
import { Row } from '../../../components/layout';
import { Amounts, Terms } from '../../../components/rentals/RentalParts';
import {
  ActionButton,
  Button,
  EmptyState,
  Notice,
  Panel,
  Quiet,
} from '../../../components/ui';
import { useMoney } from '../../../hooks/useClub';
import { useBagChoices } from '../../../stores/bag';
import { centsAsInput, parseCents } from '../../../utils/money';

const setCredits = (creditsText) => useBagChoices.setState({ creditsText });

export const isUnreadable = (creditsText) =>
  creditsText.trim() !== '' && parseCents(creditsText) === null;

function CreditsInput({ bag: { balanceCents, priceCents, feeCents } }) {
  const money = useMoney();
  const { creditsText } = useBagChoices();
  const error =
    isUnreadable(creditsText) && 'Credits must be an amount, such as 49.50.';
  const most = Math.min(balanceCents, priceCents + feeCents);
  return (
    <FieldFrame
      label="Credits to apply"
      hint={`You have ${money(balanceCents)}.`}
      error={error}
    >
      <Input
        aria-label="Credits to apply"
        inputMode="decimal"
        maxLength={24}
        isInvalid={Boolean(error)}
        value={creditsText}
        onChangeText={setCredits}
        trailing={
          <Button
            compact
            kind="link"
            label="Use all"
            onPress={() => setCredits(centsAsInput(most))}
          />
        }
      />
    </FieldFrame>
  );
}

export function BagContents({ bag }) {
  const money = useMoney();
  const removal = (id) => ({ compact: true, write: () => removeFromBag(id) });
  return (
    <>
      {bag.notices.map(({ id, notice }) => (
        <Notice key={id} tone="caution" text={notice}>
          <ActionButton {...removal(id)} label="Dismiss" />
        </Notice>
      ))}
      {bag.lines.map((line) => (
        <Panel key={line.id}>
          <Terms terms={line} />
          <Row spread>
            <Quiet>{`${money(line.priceCents)} + ${money(line.feeCents)} service fee`}</Quiet>
            <ActionButton {...removal(line.id)} label="Remove" />
          </Row>
        </Panel>
      ))}
      {bag.lines.length === 0 ? (
        <EmptyState
          icon="bag-outline"
          title="Your bag is empty"
          detail="Open a piece, choose your dates and add it."
        />
      ) : (
        <Panel>
          {bag.balanceCents > 0 && <CreditsInput bag={bag} />}
          <Amounts of={bag} />
        </Panel>
      )}
    </>
  );
}
