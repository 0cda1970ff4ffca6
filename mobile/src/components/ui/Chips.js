import { bordered, corners, stylesHook, TOUCH_SIZE } from '../../theme';
import { Row } from '../layout/Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const useStyles = stylesHook((colours) => ({
  chip: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 14,
    justifyContent: 'center',
    borderRadius: corners.button,
    ...bordered(colours),
  },
  chosen: { borderColor: colours.fill, backgroundColor: colours.fill },
}));

/** Choices among `options`, each `{ value, label }`. `chosen` lists the values that are on. */
export function Chips({
  label,
  options,
  chosen,
  onPress,
  multiple,
  wrap = true,
}) {
  const styles = useStyles();
  return (
    <Row
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      wrap={wrap}
      gap={8}
    >
      {options.map((option) => {
        const isChosen = chosen.includes(option.value);
        return (
          <Touchable
            key={option.label}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={isChosen}
            onPress={() => onPress(option.value)}
            style={[styles.chip, isChosen && styles.chosen]}
          >
            <Text variant="label" tone={isChosen ? 'onFill' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
