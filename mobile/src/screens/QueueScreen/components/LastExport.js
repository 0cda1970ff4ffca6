import { matchesOf } from '../../../api/queue';
import { Row } from '../../../components/layout';
import { ActionButton, Button, Panel, Text } from '../../../components/ui';
import { useRead } from '../../../hooks/useRead';
import { forgetExport, useLastExport } from '../../../stores/lastExport';
import { dateAndTime } from '../../../utils/wording';
import { decide } from '../decisions';
import { nameOrCount } from '../outcomes';
import { styles } from '../QueueScreen.styles';

/** Stays until those in her last export are told, however long the mailing takes. */
export function LastExport({ onTold }) {
  const { ids, madeAt } = useLastExport();
  const { data } = useRead({
    ...matchesOf({ stage: 'toTell' }),
    enabled: ids.length > 0,
  });
  const exported = new Set(ids);
  const untold = data?.items.filter(({ id }) => exported.has(id)) ?? [];
  if (untold.length === 0) return null;

  async function markTold() {
    await decide('told', untold);
    forgetExport();
    onTold(ids);
  }

  return (
    <Panel style={styles.lastExport}>
      <Text role="status" variant="small">
        {`You exported ${nameOrCount(untold)} on ${dateAndTime(madeAt)}. Has the mail gone out?`}
      </Text>
      <Row gap={8}>
        <ActionButton
          compact
          kind="primary"
          label={`Mark told ${untold.length.toLocaleString()}`}
          write={markTold}
        />
        <Button compact kind="link" label="Dismiss" onPress={forgetExport} />
      </Row>
    </Panel>
  );
}
