import { useState } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '../ui';
import { useTableStyles } from './styles';
import { Tick } from './Tick';

function Cell({ column: { width, flex = 1 }, children, ...text }) {
  return (
    <View style={[useTableStyles().cell, width ? { width } : { flex }]}>
      {typeof children === 'object' ? (
        children
      ) : (
        <Text numberOfLines={1} {...text}>
          {children}
        </Text>
      )}
    </View>
  );
}

export function Headings({ columns, hasTicks }) {
  const styles = useTableStyles();
  return (
    <View aria-hidden style={styles.row}>
      <View
        style={[styles.cells, styles.headings, hasTicks && styles.pastTicks]}
      >
        {columns.map((column) => (
          <Cell key={column.title} column={column} variant="caps" tone="quiet">
            {column.title}
          </Cell>
        ))}
      </View>
    </View>
  );
}

/** `cursor` is the row's part of `useRowCursor`. */
export function TableRow({ item, name, columns, selection, cursor, onOpen }) {
  const styles = useTableStyles();
  const [hasFocus, setFocus] = useState(false);

  function answerKey(event) {
    const act = {
      ArrowDown: () => cursor.moveBy(1),
      ArrowUp: () => cursor.moveBy(-1),
      Enter: () => onOpen(item),
      ' ': selection && (() => selection.toggle(item, event.shiftKey)),
    }[event.key];
    if (!act) return;
    event.preventDefault();
    event.stopPropagation();
    act();
  }

  return (
    <View
      onKeyDownCapture={answerKey}
      onFocus={() => {
        setFocus(true);
        cursor.settle();
      }}
      onBlur={() => setFocus(false)}
      style={[
        styles.row,
        selection?.has(item) ? styles.ticked : styles.resting,
        hasFocus && styles.focused,
      ]}
    >
      {selection && (
        <Tick
          item={item}
          selection={selection}
          aria-label={name}
          {...cursor.stop}
        />
      )}
      <Touchable
        once
        onPress={() => onOpen(item)}
        style={styles.cells}
        {...(selection ? { tabIndex: -1 } : cursor.stop)}
      >
        {columns.map((column, place) => (
          <Cell
            key={column.title}
            column={column}
            variant={place === 0 ? 'label' : 'small'}
            tone={column.tone ?? (place === 0 ? 'text' : 'quiet')}
          >
            {column.cell(item)}
          </Cell>
        ))}
      </Touchable>
    </View>
  );
}
