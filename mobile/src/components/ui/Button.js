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

/** `writes` marks a button that needs the server, and is off while offline. */
export function Button({
  label,
  kind = 'primary',
  icon,
  compact,
  busy,
  writes,
  disabled,
  style,
  ...props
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
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colours[tone]} />}
      {icon && !busy && <Icon name={icon} size={18} tone={tone} />}
      <Text variant={compact ? 'label' : 'strong'} tone={tone} centred>
        {label}
      </Text>
    </Touchable>
  );
}

/** A button that performs one write. */
export function ActionButton({
  write,
  question,
  done,
  onDone,
  onError,
  refreshes,
  ...props
}) {
  const { run, isPending } = useAction(write, {
    question,
    done,
    onDone,
    onError,
    refreshes,
  });
  return <Button writes busy={isPending} onPress={run} {...props} />;
}
