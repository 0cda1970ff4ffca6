import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useSession } from '../stores/session';
import { useTheme } from '../theme';
import { linkingFor } from './linking';
import { ROUTES } from './routes';

const Stack = createNativeStackNavigator();

const DOCUMENT_TITLE = { formatter: () => 'Peer Peer' };

export function Navigation() {
  const { isDark, colours } = useTheme();
  const memberId = useSession(({ user }) => user?.id);
  const routes = ROUTES[useSession(({ user }) => user?.role ?? 'visitor')];
  const linking = useMemo(() => linkingFor(routes), [routes]);
  const base = isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      theme={{ ...base, colors: { ...base.colors, background: colours.page } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(routes).map(([name, { component, options }]) => (
          <Stack.Screen
            key={name}
            name={name}
            navigationKey={memberId ?? 'visitor'}
            component={component}
            options={options}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
