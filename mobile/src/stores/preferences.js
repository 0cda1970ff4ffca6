import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const usePreferences = create(
  persist(() => ({ appearance: 'dark', wasOfferedNotifications: false }), {
    name: 'preferences',
    skipHydration: true,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
