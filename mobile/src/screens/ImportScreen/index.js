import { useState } from 'react';
import { importApplicants, previewImport } from '../../api/entry';
import { FieldFrame, Input } from '../../components/form';
import { Screen } from '../../components/layout';
import {
  ActionButton,
  Button,
  Facts,
  Heading,
  Notice,
  Panel,
  Quiet,
  Text,
} from '../../components/ui';
import { pickDocument, textAsPart } from '../../device/documents';
import { ImportForm } from '../../generated/forms';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { copyText } from '../../services/sharing';
import { counted } from '../../utils/wording';
import { styles } from './ImportScreen.styles';

const MOST_LISTED = 100;

function Report({ report: { added, duplicates, invalid, sample }, isDone }) {
  const problems = invalid.map(({ row, message }) => `Row ${row}: ${message}`);
  return (
    <>
      <Panel>
        <Facts
          rows={[
            [
              isDone ? 'Added' : 'Will be added',
              added.toLocaleString(),
              'strong',
            ],
            ['Already on the list', duplicates.toLocaleString()],
            ['Left out', invalid.length.toLocaleString()],
          ]}
        />
      </Panel>
      {!isDone && sample.length > 0 && (
        <Panel>
          <Text variant="strong">How the first rows were read</Text>
          {sample.map(({ name, email, handle }) => (
            <Quiet key={email}>
              {[name, email, handle].filter(Boolean).join(' · ')}
            </Quiet>
          ))}
        </Panel>
      )}
      {problems.length > 0 && (
        <Panel>
          <Text variant="strong">Rows to mend</Text>
          <Quiet selectable>{problems.slice(0, MOST_LISTED).join('\n')}</Quiet>
          <Button
            compact
            icon="copy-outline"
            label={`Copy ${counted(problems.length, 'row')}`}
            onPress={() => copyText(problems.join('\n'))}
          />
        </Panel>
      )}
    </>
  );
}

function ChooseList({ text, onType, onRead }) {
  const reading = useAction(
    async (choose) => {
      const list = await choose();
      if (list?.size > ImportForm.file.maxLength)
        throw new Error(
          'That file is over 5 MB. Split it, and import each part.',
        );
      return list && { ...list, report: await previewImport(list.part) };
    },
    { refreshes: false, onDone: (list) => onRead(list), onError() {} },
  );
  const button = { writes: true, disabled: reading.isPending };
  return (
    <>
      <Text tone="quiet">
        Bring a list from a spreadsheet or a mailing tool. Each row needs an
        email, and may have a name and a handle. You see what will happen first.
      </Text>
      <Button
        {...button}
        icon="document-outline"
        label="Choose a CSV file"
        onPress={() => reading.run(pickDocument)}
      />
      <FieldFrame label="Or paste it">
        <Input
          multiline
          aria-label="Or paste it"
          placeholder="Name <name@example.com>"
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          onChangeText={onType}
          style={styles.pasted}
        />
      </FieldFrame>
      {reading.error && <Notice tone="bad" text={reading.error.message} />}
      <Button
        writes
        kind="secondary"
        label="Check the pasted list"
        busy={reading.isPending}
        disabled={!text.trim()}
        onPress={() =>
          reading.run(() => ({ name: 'Pasted list', part: textAsPart(text) }))
        }
      />
    </>
  );
}

export function ImportScreen({ navigation }) {
  const [text, setText] = useState('');
  const [list, setList] = useState();
  const [outcome, setOutcome] = useState();
  useLeaveGuard(Boolean(text) && !outcome);

  const footer = outcome ? (
    <Button
      label="See the waitlist"
      onPress={() => navigation.popTo('Queue', { stage: 'waiting' })}
    />
  ) : (
    list && (
      <>
        <Quiet>
          If this is interrupted, import the list again to finish it.
        </Quiet>
        <ActionButton
          label={`Add ${counted(list.report.added, 'applicant')}`}
          disabled={list.report.added === 0}
          write={(_, intent) => importApplicants(list.part, intent)}
          onDone={(result) => setOutcome(result)}
        />
        <Button
          compact
          kind="link"
          label="Choose another list"
          onPress={() => setList(null)}
        />
      </>
    )
  );
  return (
    <Screen title="Import applicants" closes footer={footer}>
      {list ? (
        <>
          <Heading>{outcome ? 'Imported' : list.name}</Heading>
          <Report report={outcome ?? list.report} isDone={Boolean(outcome)} />
        </>
      ) : (
        <ChooseList text={text} onType={setText} onRead={setList} />
      )}
    </Screen>
  );
}
