import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import {
  Chips,
  Icon,
  Quiet,
  Sheet,
  Text,
  Touchable,
} from '../../../components/ui';
import { ColumnUse } from '../../../generated/enums';
import { USE_NAMES } from '../columnUses';
import { useStyles } from '../ImportScreen.styles';

function UseButton({ column, use, onPress }) {
  const styles = useStyles();
  const tone = use === 'skip' ? 'quiet' : 'onFill';
  return (
    <View style={styles.cell}>
      <Touchable
        once
        aria-label={`${column}: ${USE_NAMES[use]}`}
        onPress={onPress}
        style={[styles.use, use !== 'skip' && styles.taken]}
      >
        <Text variant="label" tone={tone} grow>
          {USE_NAMES[use]}
        </Text>
        <Icon name="chevron-down" size={16} tone={tone} />
      </Touchable>
    </View>
  );
}

function TableRow({ row, cells, choice: { headerRow, columns } }) {
  const styles = useStyles();
  const isHeader = row === headerRow;
  return (
    <View
      style={[styles.tableRow, styles.divided, isHeader && styles.headerRow]}
    >
      <Quiet centred style={styles.rowNumber}>
        {row}
      </Quiet>
      {columns.map((use, place) => (
        <View key={place} style={styles.cell}>
          <Text
            variant={isHeader ? 'label' : 'small'}
            tone={use === 'skip' || row < headerRow ? 'quiet' : 'text'}
            numberOfLines={isHeader ? 3 : 1}
            style={styles.cellText}
          >
            {cells[place]}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The first rows of a list, each column under the choice of what it holds. */
export function ColumnTable({ rows, choice, onChoose }) {
  const styles = useStyles();
  const [openPlace, setOpenPlace] = useState(null);
  const header = rows.find(({ row }) => row === choice.headerRow);
  const nameOf = (place) => header?.cells[place] || `Column ${place + 1}`;
  return (
    <>
      <ScrollView
        horizontal
        style={styles.table}
        contentContainerStyle={styles.tableContent}
      >
        <View style={styles.tableRow}>
          <View style={styles.rowNumber} />
          {choice.columns.map((use, place) => (
            <UseButton
              key={place}
              column={nameOf(place)}
              use={use}
              onPress={() => setOpenPlace(place)}
            />
          ))}
        </View>
        {rows.map((line, at) => (
          <TableRow key={at} {...line} choice={choice} />
        ))}
      </ScrollView>
      {openPlace !== null && (
        <Sheet title={nameOf(openPlace)} onClose={() => setOpenPlace(null)}>
          <Chips
            once
            label="What this column holds"
            values={ColumnUse}
            nameOf={(use) => USE_NAMES[use]}
            chosen={choice.columns[openPlace]}
            onPress={(use) => {
              onChoose(openPlace, use);
              setOpenPlace(null);
            }}
          />
          <Quiet>
            Several columns can be About, which you can search later. A row
            whose Status says unsubscribed, cleaned or bounced is left out.
          </Quiet>
        </Sheet>
      )}
    </>
  );
}
