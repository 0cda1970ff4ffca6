import { View } from 'react-native';
import { stylesHook, tint } from '../../theme';
import { Icon } from './Icon';
import { Heading, Text } from './Text';

const useStyles = stylesHook((colours) => ({
  block: {
    alignItems: 'center',
    gap: 12,
    paddingVertical: 40,
    paddingHorizontal: 12,
  },
  disc: {
    width: 96,
    height: 96,
    marginBottom: 8,
    borderRadius: 48,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tint(colours.accent),
  },
}));

export function EmptyState({ icon, title, detail, children }) {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <View style={styles.disc}>
        <Icon name={icon} size={42} tone="accent" />
      </View>
      <Heading centred>{title}</Heading>
      {detail ? (
        <Text tone="quiet" centred>
          {detail}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
