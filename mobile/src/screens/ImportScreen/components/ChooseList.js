import { listLayout } from '../../../api/importing';
import { FieldFrame, Input } from '../../../components/form';
import { Button, Notice, Text } from '../../../components/ui';
import { pickDocument, textAsPart } from '../../../device/documents';
import { uniqueKey } from '../../../device/uniqueKey';
import { ImportForm } from '../../../generated/forms';
import { useAction } from '../../../hooks/useAction';
import { useStyles } from '../ImportScreen.styles';

async function layOut(choose) {
  const chosen = await choose();
  if (!chosen) return null;
  if (chosen.size > ImportForm.file.maxLength)
    throw new Error('That file is over 5 MB. Split it, and import each part.');
  const list = { ...chosen, key: uniqueKey() };
  return { ...list, layout: await listLayout(list, {}).queryFn() };
}

export function ChooseList({ text, onType, onRead }) {
  const styles = useStyles();
  const reading = useAction(layOut, {
    onDone: (list) => onRead(list),
    onError() {},
  });
  return (
    <>
      <Text tone="quiet">
        Bring a list from a spreadsheet, a form or a mailing tool. Each row
        needs an email. You check the columns, and see what will happen, before
        anyone is added.
      </Text>
      <Button
        writes
        disabled={reading.isPending}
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
