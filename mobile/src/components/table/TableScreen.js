import { Platform, useWindowDimensions } from 'react-native';
import { ListScreen } from '../layout/ListScreen';
import { Headings, TableRow } from './TableRow';
import { useRowCursor } from './useRowCursor';

const NARROWEST_TABLE = 1000;
const ROWS_ON_A_SCREEN = 20;

/** The app on a tablet keeps its cards: iOS cannot ask a question over a row's open sheet. */
export const useIsTableWide = () =>
  useWindowDimensions().width >= NARROWEST_TABLE && Platform.OS === 'web';

/**
 * A `ListScreen` that is a table on a desktop, and `renderCard(item)` on a phone.
 * A column is `{ title, cell(item), flex or width, tone }`, and its cell is text or elements.
 * Arrows move, and Enter or a click calls `onOpen(item)`. With a `selection`,
 * the space bar ticks, and `nameOf(item)` names the checkbox.
 */
export function TableScreen({
  columns,
  selection,
  nameOf = columns[0].cell,
  onOpen,
  renderCard,
  header,
  ...list
}) {
  const { items } = list.pages;
  const cursorAt = useRowCursor(items);
  if (!useIsTableWide())
    return <ListScreen header={header} renderItem={renderCard} {...list} />;
  return (
    <ListScreen
      width="table"
      gap={0}
      initialNumToRender={ROWS_ON_A_SCREEN}
      header={
        <>
          {header}
          {items.length > 0 && (
            <Headings columns={columns} hasTicks={Boolean(selection)} />
          )}
        </>
      }
      renderItem={(item) => (
        <TableRow
          {...{ item, columns, selection, onOpen }}
          name={nameOf(item)}
          cursor={cursorAt(item)}
        />
      )}
      {...list}
    />
  );
}
