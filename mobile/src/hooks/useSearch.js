import { useState } from 'react';
import { useSettled } from './useSettled';

/** What to search for once she pauses, and the props of its `SearchBox`. */
export function useSearch() {
  const [value, onChangeText] = useState('');
  return [useSettled(value).trim(), { value, onChangeText }];
}
