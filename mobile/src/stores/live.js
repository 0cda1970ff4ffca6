import { create } from 'zustand';
import { resetAtSignOut } from './session';

export const useLive = create(() => ({
  socket: null,
  isConnected: false,
  openThreadId: null,
}));

/** What she has typed but not sent, by conversation. */
export const useDrafts = resetAtSignOut(create(() => ({})));
