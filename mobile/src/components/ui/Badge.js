import { View } from 'react-native';
import { corners, stylesHook, tint, useTheme } from '../../theme';
import { Text } from './Text';

const useStyles = stylesHook((colours) => ({
  badge: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: 10,
    backgroundColor: colours.fill,
  },
  count: { letterSpacing: 0 },
  pill: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: corners.pill,
  },
}));

export function Badge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caps" tone="onFill" centred style={styles.count}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

export function Pill({ label, tone = 'quiet' }) {
  const { colours } = useTheme();
  return (
    <View style={[useStyles().pill, { backgroundColor: tint(colours[tone]) }]}>
      <Text variant="caps" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
