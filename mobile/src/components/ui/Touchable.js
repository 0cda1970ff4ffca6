import { Pressable } from 'react-native';

/** Everything that can be pressed: it dims under a finger and works by keyboard. */
export function Touchable({
  role = 'button',
  style,
  disabled,
  onPress,
  ...props
}) {
  // On the web only buttons answer the space bar by themselves.
  function pressOnSpace(event) {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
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
