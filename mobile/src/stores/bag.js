import { create } from 'zustand';
import { resetAtSignOut } from './session';

/** Her choices for checkout. The lines and totals are the server's. */
export const useBagChoices = resetAtSignOut(
  create(() => ({ creditsText: '', address: '' })),
);
