// React Native's Modal. On iOS it leaves the screen a moment late, and only then calls onDismiss.
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

export const presented = new Set();

export default function Modal({ visible = true, onDismiss, children }) {
  const tell = useEffectEvent(() => !visible && onDismiss?.());
  useEffect(() => {
    if (!visible || Platform.OS !== 'ios') return undefined;
    const controller = {};
    presented.add(controller);
    return () =>
      setTimeout(() => {
        presented.delete(controller);
        tell();
      }, 50);
  }, [visible]);
  return visible ? children : null;
}
