import { create } from 'zustand';
import { unfinishedStore } from './unfinished';

export const useLive = create(() => ({
  socket: null,
  isConnected: false,
  openThreadId: null,
}));

/** What she has typed but not sent, by conversation. */
export const useDrafts = unfinishedStore('drafts', {});

export const BLANK_DRAFT = { text: '', photoUrl: null, uploadKey: null };

export const reviseDraft = (conversationId, change) =>
  useDrafts.setState((drafts) => ({
    [conversationId]: { ...BLANK_DRAFT, ...drafts[conversationId], ...change },
  }));
