import { useNavigation } from '@react-navigation/native';
import { usePages } from '../../hooks/useRead';
import { PagedList, Row, Screen } from '../layout';
import {
  ActionButton,
  Button,
  EmptyState,
  IconButton,
  Panel,
  Quiet,
  Text,
} from '../ui';

/** An admin's list of things to add, edit in the `editor` screen, or `remove`. */
export function CurationList({
  title,
  noun,
  source,
  editor,
  remove,
  describe,
  empty,
}) {
  const navigation = useNavigation();
  return (
    <Screen
      title={title}
      width="list"
      hasOwnScroll
      actions={
        <IconButton
          kind="filled"
          icon="add"
          label={`New ${noun}`}
          onPress={() => navigation.navigate(editor)}
        />
      }
    >
      <PagedList
        pages={usePages(source)}
        empty={<EmptyState {...empty} />}
        renderItem={(item) => (
          <Panel>
            <Text variant="strong">{item.title}</Text>
            <Quiet>{describe(item)}</Quiet>
            <Row gap={8}>
              <Button
                compact
                kind="secondary"
                label="Edit"
                onPress={() => navigation.navigate(editor, { id: item.id })}
              />
              <ActionButton
                compact
                kind="danger"
                label="Delete"
                question={{
                  title: `Delete this ${noun}?`,
                  detail: 'This cannot be undone.',
                  yes: `Delete ${noun}`,
                  isDestructive: true,
                }}
                write={() => remove(item.id)}
              />
            </Row>
          </Panel>
        )}
      />
    </Screen>
  );
}
