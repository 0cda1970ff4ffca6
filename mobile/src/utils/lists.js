/** `list` with `value` if it lacked it, and without if it had it. */
export const toggled = (list, value) =>
  list.includes(value)
    ? list.filter((other) => other !== value)
    : [...list, value];
