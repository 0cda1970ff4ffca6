import { ledger } from '../../api/renting';
import { Row, Stack } from '../../components/layout';
import { ListScreen } from '../../components/layout/ListScreen';
import { Panel, Quiet, Text } from '../../components/ui';
import { TERMS } from '../../generated/terms';
import { useMoney } from '../../hooks/useClub';
import { usePages } from '../../hooks/useRead';
import { labelOf } from '../../utils/labels';
import { shortDate } from '../../utils/wording';
import { Balance } from './components/Balance';

function Entry({ entry: { kind, amountCents, rental, createdAt } }) {
  const money = useMoney();
  const isGain = amountCents > 0;
  return (
    <Panel>
      <Row>
        <Stack grow gap={0}>
          <Text variant="strong">{labelOf(kind)}</Text>
          <Quiet>
            {[rental?.title, shortDate(createdAt)].filter(Boolean).join(' · ')}
          </Quiet>
        </Stack>
        <Text
          variant="strong"
          tone={isGain ? 'good' : 'text'}
        >{`${isGain ? '+' : '−'}${money(Math.abs(amountCents))}`}</Text>
      </Row>
    </Panel>
  );
}

export function CreditsScreen() {
  const entries = usePages(ledger);
  return (
    <ListScreen
      title="Credits"
      width="form"
      pages={entries}
      header={
        entries.data && (
          <Balance balanceCents={entries.firstPage.balanceCents} />
        )
      }
      empty={{
        icon: 'wallet-outline',
        title: 'No credits yet',
        detail: `Lend a piece to earn ${TERMS.earningPercent}% of its price.`,
      }}
      renderItem={(entry) => <Entry entry={entry} />}
    />
  );
}
