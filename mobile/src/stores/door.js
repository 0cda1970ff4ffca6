import { create } from 'zustand';

/**
 * What one door screen hands to the next, outside the address bar: an `email`,
 * and where to go once she has signed in or out, as a `path` or a `route`.
 */
export const useDoor = create(() => ({ email: '', destination: null }));
