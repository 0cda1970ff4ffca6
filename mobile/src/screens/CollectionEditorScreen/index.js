import { allCollections, saveCollection } from '../../api/curation';
import {
  ChoiceField,
  Form,
  SubmitButton,
  TextField,
} from '../../components/form';
import { DraftNotice } from '../../components/form/DraftNotice';
import { EditorScreen, Screen } from '../../components/layout';
import { CollectionKind } from '../../generated/enums';
import { CollectionForm } from '../../generated/forms';
import { useEditorForm } from '../../hooks/useEditorForm';
import { PiecesField } from './components/PiecesField';

function CollectionEditor({ collection = { order: 1, listings: [] } }) {
  const form = useEditorForm(`collection ${collection.id}`, {
    rules: CollectionForm,
    sendsChangesOnly: Boolean(collection.id),
    defaults: collection,
    submit: (fields, intent) => saveCollection(collection.id, fields, intent),
    done: 'Collection saved',
    onDone: () => form.leave(),
  });
  return (
    <Screen title="Collection" closes>
      <Form form={form}>
        <DraftNotice form={form} />
        <TextField name="title" />
        <ChoiceField name="kind" values={CollectionKind} />
        <TextField
          name="order"
          inputMode="numeric"
          hint="Lower numbers come first."
        />
        <PiecesField initial={collection.listings} />
        <SubmitButton label="Save collection" />
      </Form>
    </Screen>
  );
}

export function CollectionEditorScreen({ route }) {
  const id = route.params?.id;
  return (
    <EditorScreen title="Collection" source={id && allCollections}>
      {(all) => (
        <CollectionEditor
          collection={all?.items.find((collection) => collection.id === id)}
        />
      )}
    </EditorScreen>
  );
}
