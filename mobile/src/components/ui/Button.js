import { ActivityIndicator } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  bordered,
  corners,
  stylesHook,
  tint,
  TOUCH_SIZE,
  useTheme,
} from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  primary: 'onFill',
  secondary: 'text',
  link: 'accent',
  danger: 'bad',
};

const useStyles = stylesHook((colours) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 54,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: corners.button,
  },
  compact: { minHeight: TOUCH_SIZE, paddingHorizontal: 12, gap: 6 },
  primary: { backgroundColor: colours.fill },
  secondary: bordered(colours),
  danger: { backgroundColor: tint(colours.bad) },
}));

/**
 * A `compact` button is secondary unless it says otherwise.
 * `writes` marks one that needs the server, and is off while offline.
 */
export function Button({
  label,
  icon,
  compact,
  kind = compact ? 'secondary' : 'primary',
  busy,
  writes,
  disabled,
  style,
  to,
  onPress,
  'aria-label': spokenLabel,
}) {
  const styles = useStyles();
  const { colours } = useTheme();
  const isOnline = useIsOnline();
  const tone = TONES[kind];
  return (
    <Touchable
      once
      aria-busy={busy}
      disabled={Boolean(disabled || busy || (writes && !isOnline))}
      style={[styles.button, compact && styles.compact, styles[kind], style]}
      aria-label={spokenLabel}
      to={to}
      onPress={onPress}
    >
      {busy && <ActivityIndicator aria-hidden color={colours[tone]} />}
      {icon && !busy && <Icon name={icon} size={18} tone={tone} />}
      <Text variant={compact ? 'label' : 'strong'} tone={tone} centred>
        {label}
      </Text>
    </Touchable>
  );
}

/** A button that performs one write. It takes `useAction`'s options too. */
export function ActionButton({ write, question, ...props }) {
  const { run, isPending } = useAction(write, {
    ...props,
    question: question && { kind: props.kind, ...question },
  });
  return <Button writes busy={isPending} onPress={run} {...props} />;
}
