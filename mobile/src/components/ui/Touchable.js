import { Pressable } from 'react-native';
import { guardPlaceOf, isSecondTap } from '../../device/tapGuard';

/**
 * Everything that can be pressed: it dims under a finger and works by keyboard.
 * With `once`, the second tap of a double tap presses nothing.
 */
export function Touchable({
  role = 'button',
  style,
  disabled,
  once,
  onPress,
  onShiftPress = onPress,
  ...props
}) {
  // On the web only buttons answer the space bar by themselves.
  function pressOnSpace(event) {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress();
  }

  function press(event) {
    if (isSecondTap(event)) return;
    if (once) guardPlaceOf(event);
    if (event.shiftKey) onShiftPress();
    else onPress();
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
