import { View } from 'react-native';
import { bordered, corners, stylesHook, TOUCH_SIZE } from '../../theme';
import { labelOf } from '../../utils/labels';
import { Text } from './Text';
import { Touchable } from './Touchable';

const useStyles = stylesHook((colours) => ({
  chips: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrapping: { flexWrap: 'wrap' },
  track: {
    ...bordered(colours),
    flexDirection: 'row',
    padding: 4,
    borderRadius: corners.panel,
  },
  choice: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: corners.button,
  },
  chip: { ...bordered(colours), paddingHorizontal: 14 },
  segment: { flex: 1, padding: 4 },
  chosen: { borderColor: colours.fill, backgroundColor: colours.fill },
}));

/** A choice among `values`. Where she may choose several, `chosen` is a list. */
export function Chips({
  label,
  values,
  nameOf = labelOf,
  chosen,
  onPress,
  once,
  inTrack,
  wrap = !inTrack,
}) {
  const styles = useStyles();
  const isSeveral = Array.isArray(chosen);
  const restingTone = inTrack ? 'quiet' : 'text';
  return (
    <View
      role={isSeveral ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[inTrack ? styles.track : styles.chips, wrap && styles.wrapping]}
    >
      {values.map((value) => {
        const isChosen = [chosen].flat().includes(value);
        return (
          <Touchable
            key={String(value)}
            role={isSeveral ? 'checkbox' : 'radio'}
            aria-checked={isChosen}
            once={once}
            onPress={() => onPress(value)}
            style={[
              styles.choice,
              inTrack ? styles.segment : styles.chip,
              isChosen && styles.chosen,
            ]}
          >
            <Text
              variant="label"
              tone={isChosen ? 'onFill' : restingTone}
              centred={inTrack}
            >
              {nameOf(value)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** One choice among a few, sharing the width. */
export const Segments = (props) => <Chips inTrack {...props} />;
