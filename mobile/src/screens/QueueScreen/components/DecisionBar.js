import { Row, Stack } from '../../../components/layout';
import { useIsTableWide } from '../../../components/table';
import { Button, Quiet } from '../../../components/ui';
import { Stage } from '../../../generated/enums';
import { showToast } from '../../../stores/overlays';
import { labelOf } from '../../../utils/labels';
import { inStages } from '../stages';
import { DecisionButtons } from './DecisionButtons';
import { ExportButton } from './ExportButton';

/** Ticks in several stages are spelled out, as some are out of sight. */
function summaryOf(entries) {
  const parts = Stage.flatMap((stage) => {
    const { length } = inStages(entries, stage);
    return length > 0
      ? `${length.toLocaleString()} ${labelOf(stage).toLowerCase()}`
      : [];
  });
  const total = `${entries.length.toLocaleString()} selected`;
  return parts.length > 1 ? `${total}: ${parts.join(', ')}` : total;
}

export function DecisionBar({ selection }) {
  const { entries } = selection;
  const isWide = useIsTableWide();
  const Line = isWide ? Row : Stack;

  function untickTheGone({ message, status, fields }) {
    if (status === 404) selection.drop(Object.keys(fields));
    showToast(
      status === 404
        ? 'Someone you ticked has left the waitlist, and is now unticked. Press again.'
        : message,
      'bad',
    );
  }

  return (
    <Line gap={8}>
      <Stack grow={isWide}>
        <Row gap={8}>
          <Quiet grow role="status">
            {summaryOf(entries)}
          </Quiet>
          <Button
            compact
            kind="link"
            label="Clear selection"
            onPress={selection.clear}
          />
          <ExportButton ticked={entries} />
        </Row>
      </Stack>
      <DecisionButtons
        entries={entries}
        showsCounts
        onDone={selection.clear}
        onError={untickTheGone}
      />
    </Line>
  );
}
