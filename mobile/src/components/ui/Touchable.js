import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import { Pressable } from 'react-native';
import { guardPlaceOf, isSecondTap } from '../../device/tapGuard';

/**
 * Everything that can be pressed: it dims under a finger and works by keyboard.
 * With `to`, a screen or `[screen, params]`, it opens that.
 * With `once`, the second tap of a double tap presses nothing.
 */
export function Touchable({
  role = 'button',
  style,
  disabled,
  once,
  to,
  onPress,
  onShiftPress,
  ...props
}) {
  // Not `useNavigation`, which throws before the screens have loaded.
  const navigation = use(NavigationContext);
  const act = to ? () => navigation.navigate(...[to].flat()) : onPress;

  // On the web only buttons answer the space bar by themselves.
  function pressOnSpace(event) {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    act();
  }

  function press(event) {
    if (isSecondTap(event)) return;
    if (once) guardPlaceOf(event);
    if (event.shiftKey && onShiftPress) onShiftPress();
    else act();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      onKeyDown={pressOnSpace}
      style={({ pressed, hovered }) => [
        style,
        hovered && { opacity: 0.92 },
        pressed && { opacity: 0.65 },
        disabled && { opacity: 0.45 },
      ]}
      {...props}
    />
  );
}
