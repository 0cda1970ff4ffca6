import { createContext, use } from 'react';
import Calendar from 'react-native-calendars/src/calendar';
import { corners, stylesHook, tint, TOUCH_SIZE, useTheme } from '../../theme';
import { addDays, formatDay, LONG_DATE } from '../../utils/days';
import { Row } from '../layout/Stack';
import { IconButton, Quiet, Text, Touchable } from '../ui';

const A_MONDAY = '2024-01-01';
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6].map((n) =>
  formatDay(addDays(A_MONDAY, n), { weekday: 'short' }),
);

const useStyles = stylesHook((colours) => ({
  calendar: { paddingLeft: 0, paddingRight: 0, backgroundColor: colours.panel },
  weekday: { flex: 1, paddingVertical: 8 },
  day: {
    alignSelf: 'stretch',
    height: TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: corners.field,
  },
  off: { backgroundColor: tint(colours.bad) },
  within: { backgroundColor: tint(colours.accent) },
  first: { backgroundColor: colours.fill },
  closed: { textDecorationLine: 'line-through' },
}));

// The library redraws a day only when its own props change, so days read this instead.
const Choice = createContext();

function MonthHeader({ month, addMonth }) {
  const styles = useStyles();
  const title = formatDay(month.toString('yyyy-MM-01'), {
    month: 'long',
    year: 'numeric',
  });
  return (
    <>
      <Row spread>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => addMonth(-1)}
        />
        <Text variant="strong" aria-live="polite">
          {title}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row gap={0} aria-hidden>
        {WEEKDAYS.map((name) => (
          <Quiet key={name} centred style={styles.weekday}>
            {name}
          </Quiet>
        ))}
      </Row>
    </>
  );
}

function Day({ date: { dateString: day, day: number } }) {
  const styles = useStyles();
  const { from, to, canPick, isBooked, isOff, onPick } = use(Choice);
  const isWithin = from && day >= from && day <= (to || from);
  const closure =
    (isOff?.(day) && ', day off') || (isBooked?.(day) && ', booked') || '';
  const note = closure + (isWithin ? ', chosen' : '');
  const tone = isOff?.(day) ? 'bad' : 'text';
  return (
    <Touchable
      aria-label={formatDay(day, LONG_DATE) + note}
      disabled={!canPick(day)}
      onPress={() => onPick(day)}
      style={[
        styles.day,
        isOff?.(day) && styles.off,
        isWithin && styles.within,
        day === from && styles.first,
      ]}
    >
      <Text
        centred
        tone={day === from ? 'onFill' : tone}
        style={Boolean(closure) && styles.closed}
      >
        {number}
      </Text>
    </Touchable>
  );
}

/** A month of days, with `from` to `to` marked. It opens at `opensAt`. */
export function DayPicker({ opensAt, ...choice }) {
  const styles = useStyles();
  const { name, colours } = useTheme();
  return (
    <Choice value={choice}>
      <Calendar
        // It reads its theme and its month only once.
        key={`${name} ${opensAt?.slice(0, 7)}`}
        hideExtraDays
        firstDay={1}
        current={opensAt}
        customHeader={MonthHeader}
        dayComponent={Day}
        theme={{ calendarBackground: colours.panel, weekVerticalMargin: 1 }}
        style={styles.calendar}
      />
    </Choice>
  );
}
