import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secretStorage } from './secretStorage';

const NONE = { ticket: null, email: null, name: null };

/** This device's place on the waitlist. The ticket is its only proof. */
export const useApplication = create(
  persist(() => NONE, {
    name: 'application',
    skipHydration: true,
    storage: createJSONStorage(() => secretStorage),
  }),
);

export const forgetApplication = () => useApplication.setState(NONE);
