/** Outlasts a reload, and is not shared with her other tabs. */
export const tabStorage = window.sessionStorage;

export const clearTabStorage = () => tabStorage.clear();
