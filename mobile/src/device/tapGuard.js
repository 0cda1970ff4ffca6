import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from '../constants/doubleTaps';

let first = null;

/** Makes the place of a tap deaf for a moment. */
export function guardPlaceOf({ nativeEvent: { pageX, pageY } }) {
  first = { pageX, pageY, at: Date.now() };
}

export const isSecondTap = ({ nativeEvent: { pageX, pageY } }) =>
  first !== null &&
  Date.now() - first.at <= DOUBLE_TAP_MS &&
  Math.hypot(pageX - first.pageX, pageY - first.pageY) <= DOUBLE_TAP_REACH;
