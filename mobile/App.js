import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppGuard } from './src/components/failures';
import { Navigation } from './src/navigation';
import { watchConnectivity } from './src/services/connectivity';
import { cacheOptionsFor, queryClient } from './src/services/queryCache';
import { useStoresAreRestored } from './src/stores/restored';
import { useSession } from './src/stores/session';
import { ThemeProvider, useTheme } from './src/theme';

function ThemedStatusBar() {
  return <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />;
}

export default function App() {
  const isRestored = useStoresAreRestored();
  const memberId = useSession(({ user }) => user?.id);
  useEffect(() => watchConnectivity(), []);
  if (!isRestored) return null;

  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={cacheOptionsFor(memberId)}
        >
          <ThemedStatusBar />
          <AppGuard>
            <Navigation />
          </AppGuard>
        </PersistQueryClientProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
