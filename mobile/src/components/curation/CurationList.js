import { usePages } from '../../hooks/useRead';
import { Row } from '../layout';
import { ListScreen } from '../layout/ListScreen';
import { ActionButton, Button, IconButton, Panel, Quiet, Text } from '../ui';

/** An admin's list of things to add, edit in the `editor` screen, or `remove`. */
export const CurationList = ({
  title,
  noun,
  source,
  editor,
  remove,
  describe,
  empty,
}) => (
  <ListScreen
    title={title}
    actions={
      <IconButton kind="filled" icon="add" label={`New ${noun}`} to={editor} />
    }
    pages={usePages(source)}
    empty={empty}
    renderItem={(item) => (
      <Panel>
        <Text variant="strong">{item.title}</Text>
        <Quiet>{describe(item)}</Quiet>
        <Row gap={8}>
          <Button compact label="Edit" to={[editor, { id: item.id }]} />
          <ActionButton
            compact
            kind="danger"
            label="Delete"
            question={{
              title: `Delete this ${noun}?`,
              detail: 'This cannot be undone.',
              yes: `Delete ${noun}`,
            }}
            write={() => remove(item.id)}
          />
        </Row>
      </Panel>
    )}
  />
);
