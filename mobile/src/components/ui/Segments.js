import { View } from 'react-native';
import { bordered, corners, stylesHook, TOUCH_SIZE } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const useStyles = stylesHook((colours) => ({
  track: {
    flexDirection: 'row',
    padding: 4,
    borderRadius: corners.panel,
    ...bordered(colours),
  },
  segment: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    padding: 4,
    justifyContent: 'center',
    borderRadius: corners.button,
  },
  chosen: { backgroundColor: colours.fill },
}));

/** One choice among a few `options`, each `{ value, label }`. */
export function Segments({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text variant="label" tone={isChosen ? 'onFill' : 'quiet'} centred>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
