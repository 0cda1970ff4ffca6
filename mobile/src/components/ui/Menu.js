import { View } from 'react-native';
import { stylesHook } from '../../theme';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Panel } from './Panel';
import { Quiet, Text } from './Text';
import { Touchable } from './Touchable';

const useStyles = stylesHook((colours) => ({
  menu: { gap: 0, paddingVertical: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingVertical: 8,
  },
  divided: { borderTopWidth: 1, borderTopColor: colours.border },
  words: { flex: 1 },
}));

/** Rows of `{ icon, label, detail, count }`, each with `to` or `onPress`. */
export function Menu({ rows }) {
  const styles = useStyles();
  return (
    <Panel style={styles.menu}>
      {rows.map(({ icon, label, detail, count, ...press }, index) => (
        <Touchable
          key={label}
          {...press}
          style={[styles.row, index > 0 && styles.divided]}
        >
          <Icon name={icon} size={22} tone="accent" />
          <View style={styles.words}>
            <Text variant="strong">{label}</Text>
            {detail ? <Quiet>{detail}</Quiet> : null}
          </View>
          <Badge count={count} />
          <Icon name="chevron-forward" size={18} tone="quiet" />
        </Touchable>
      ))}
    </Panel>
  );
}
