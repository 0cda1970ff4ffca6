// The second tap of a double tap must press nothing: not the same button, not
// what lay beneath a sheet, and not what has taken a button's place.

export const DOUBLE_TAP_MS = 500;
/** How far apart the two taps may land. */
export const DOUBLE_TAP_REACH = 32;
