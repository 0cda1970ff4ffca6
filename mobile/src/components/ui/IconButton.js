import { bordered, stylesHook, TOUCH_SIZE } from '../../theme';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const useStyles = stylesHook((colours) => ({
  round: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: bordered(colours),
  filled: { backgroundColor: colours.fill },
  badge: { position: 'absolute', top: -4, right: -4 },
}));

export function IconButton({
  icon,
  label,
  kind = 'outlined',
  tone,
  count,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      // A ✕ takes something away, and whatever takes its place lies under her finger.
      once={icon === 'close'}
      aria-label={count ? `${label}, ${count}` : label}
      style={[styles.round, styles[kind], style]}
      {...props}
    >
      <Icon name={icon} size={22} tone={kind === 'filled' ? 'onFill' : tone} />
      <Badge count={count} style={styles.badge} />
    </Touchable>
  );
}
