import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from '../constants/doubleTaps';

/** Covers the place of a tap for a moment, above any sheet. */
export function guardPlaceOf({ nativeEvent }) {
  const {
    clientX,
    clientY,
    pageX = clientX,
    pageY = clientY,
    type,
    detail,
  } = nativeEvent ?? {};
  const isByKeyboard = !pageX || (type === 'click' && detail === 0);
  if (isByKeyboard) return;
  const cover = document.createElement('div');
  Object.assign(cover.style, {
    position: 'fixed',
    zIndex: 10_000,
    left: `${pageX - DOUBLE_TAP_REACH}px`,
    top: `${pageY - DOUBLE_TAP_REACH}px`,
    padding: `${DOUBLE_TAP_REACH}px`,
    touchAction: 'manipulation',
  });
  // So that the second tap does not move the focus or select text.
  cover.onmousedown = (event) => event.preventDefault();
  document.body.append(cover);
  setTimeout(() => cover.remove(), DOUBLE_TAP_MS);
}

/** The cover has taken it already. */
export const isSecondTap = () => false;
