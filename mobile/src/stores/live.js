import { create } from 'zustand';
import { unfinishedStore } from './unfinished';

export const useLive = create(() => ({
  socket: null,
  isConnected: false,
  openThreadId: null,
}));

/** What she has typed but not sent, by conversation. */
export const useDrafts = unfinishedStore('drafts', {});
