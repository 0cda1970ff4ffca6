/** `list` with `value` if it lacked it, and without if it had it. */
export const toggled = (list, value) =>
  list.includes(value)
    ? list.filter((other) => other !== value)
    : [...list, value];

export const inGroupsOf = (size, list) =>
  Array.from({ length: Math.ceil(list.length / size) }, (_, index) =>
    list.slice(index * size, (index + 1) * size),
  );
