import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (notify) => onlineManager.subscribe(notify);
const isOnline = () => onlineManager.isOnline();

export const useIsOnline = () => useSyncExternalStore(subscribe, isOnline);
