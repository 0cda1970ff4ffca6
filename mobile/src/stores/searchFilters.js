import { create } from 'zustand';
import { resetAtSignOut } from './session';

export const useSearchFilters = resetAtSignOut(
  create(() => ({ text: '', sort: 'newest', filters: {} })),
);
