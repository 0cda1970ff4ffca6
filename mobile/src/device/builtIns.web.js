// Safari has these only from 15.4, and React Navigation needs them too.
// They are written out because core-js would weigh on every first visit.

function at(index) {
  return this[index < 0 ? this.length + index : index];
}

function findLastIndex(matches) {
  let index = this.length - 1;
  while (index >= 0 && !matches(this[index], index, this)) index -= 1;
  return index;
}

function findLast(matches) {
  return this[findLastIndex.call(this, matches)];
}

const hasOwn = (object, key) =>
  Object.prototype.hasOwnProperty.call(object, key);

function supply(owner, functions) {
  for (const [name, value] of Object.entries(functions)) {
    if (name in owner) continue;
    Object.defineProperty(owner, name, {
      value,
      writable: true,
      configurable: true,
    });
  }
}

supply(Array.prototype, { at, findLast, findLastIndex });
supply(String.prototype, { at });
supply(Object, { hasOwn });
