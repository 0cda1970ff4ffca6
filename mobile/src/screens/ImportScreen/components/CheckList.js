import { importApplicants } from '../../../api/importing';
import { Row, Screen, Stack } from '../../../components/layout';
import {
  Button,
  Chips,
  Heading,
  Notice,
  Quiet,
  Text,
} from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { counted } from '../../../utils/wording';
import { useStyles } from '../ImportScreen.styles';
import { useListReading } from '../useListReading';
import { ColumnTable } from './ColumnTable';
import { Report } from './Report';

const INTERRUPTED =
  'The import was interrupted. Anyone added so far stays, and importing again finishes it.';

function actionOn(report) {
  if (!report) return 'Add applicants';
  if (report.added > 0) return `Add ${counted(report.added, 'applicant')}`;
  return report.filledIn > 0 ? 'Fill in missing details' : 'No one new to add';
}

/** The step in which she says what each column is, and sees what will happen. */
export function CheckList({ frame, list, onDone, onDiscard }) {
  const styles = useStyles();
  const {
    rows,
    choice,
    question,
    report,
    isBusy,
    failed,
    chooseHeader,
    chooseUse,
  } = useListReading(list);
  const adding = useAction(
    (_, intent) => importApplicants(list, choice, intent),
    {
      onDone: (outcome) => onDone(outcome),
      onError() {},
    },
  );
  const wasInterrupted = adding.error?.isOutage;

  const footer = (
    <Stack gap={8} style={styles.footer}>
      {question && (
        <Notice tone="caution" text={`${question} Choose Email above it.`} />
      )}
      {failed && (
        <Notice tone="bad" text={failed.error.message}>
          {failed.error.isOutage && (
            <Button
              compact
              label="Try again"
              onPress={() => failed.refetch()}
            />
          )}
        </Notice>
      )}
      {adding.error && (
        <Notice
          tone="bad"
          text={wasInterrupted ? INTERRUPTED : adding.error.message}
        />
      )}
      {adding.isPending && (
        <Quiet centred>
          If this is interrupted, importing again finishes it.
        </Quiet>
      )}
      <Button
        writes
        label={wasInterrupted ? 'Import again' : actionOn(report)}
        busy={isBusy || adding.isPending}
        disabled={!report?.added && !report?.filledIn}
        onPress={adding.run}
      />
    </Stack>
  );
  return (
    <Screen {...frame} width="grid" footer={footer}>
      <Stack gap={0}>
        <Row spread>
          <Heading variant="strong" numberOfLines={1}>
            {list.name}
          </Heading>
          <Button
            compact
            kind="link"
            label="Choose another list"
            disabled={adding.isPending}
            onPress={onDiscard}
          />
        </Row>
        <Quiet>
          {`It has ${counted(choice.columns.length, 'column')}. Check what each holds, and change any that is wrong.`}
        </Quiet>
      </Stack>
      <Stack>
        <ColumnTable rows={rows} choice={choice} onChoose={chooseUse} />
      </Stack>
      <Stack gap={8}>
        <Text variant="label">Which row is the header?</Text>
        <Chips
          label="Header row"
          values={[...new Set([0, ...rows.map(({ row }) => row)])]}
          nameOf={(row) => (row === 0 ? 'No header' : `Row ${row}`)}
          chosen={choice.headerRow}
          onPress={chooseHeader}
        />
      </Stack>
      {report && <Report report={report} />}
    </Screen>
  );
}
