import { unfinishedStore } from './unfinished';

export const useSearchFilters = unfinishedStore('search', {
  text: '',
  sort: 'newest',
  filters: {},
});
