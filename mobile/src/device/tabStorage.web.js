/** A browser that blocks storage throws at the very mention of it. */
const unlessRefused =
  (method) =>
  (...input) => {
    try {
      return window.sessionStorage[method](...input);
    } catch {
      return null;
    }
  };

/** Outlasts a reload, and is not shared with her other tabs. */
export const tabStorage = {
  getItem: unlessRefused('getItem'),
  setItem: unlessRefused('setItem'),
  removeItem: unlessRefused('removeItem'),
};

export const clearTabStorage = unlessRefused('clear');
