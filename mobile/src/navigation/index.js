import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Placeholder } from '../components/layout';
import { useDoor } from '../stores/door';
import { useMe } from '../stores/session';
import { useTheme } from '../theme';
import { DOOR_ROUTES } from './doorRoutes';
import { linkingFor } from './linking';
import { useClubRoutes } from './useClubRoutes';

const Stack = createNativeStackNavigator();

const DOCUMENT_TITLE = {
  formatter: (options) =>
    [options?.title, 'Peer Peer'].filter(Boolean).join(' · '),
};

/** After a sign-in or sign-out, it starts at her destination rather than at the address. */
function Screens({ routes, followsAddress }) {
  const { isDark, colours } = useTheme();
  const linking = useMemo(() => linkingFor(routes), [routes]);
  const [initialState] = useState(() =>
    followsAddress
      ? undefined
      : linking.stateForDestination(useDoor.getState().destination ?? {}),
  );
  useEffect(() => useDoor.setState({ destination: null }), []);
  const base = isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      linking={linking}
      initialState={initialState}
      documentTitle={DOCUMENT_TITLE}
      theme={{ ...base, colors: { ...base.colors, background: colours.page } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(routes).map(([name, { component, options }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={options}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function Navigation() {
  const { colours } = useTheme();
  const { id, role } = useMe();
  const club = useClubRoutes(Boolean(id));
  const [firstId] = useState(id);
  const [hasChangedHands, setChangedHands] = useState(false);
  if (id !== firstId && !hasChangedHands) setChangedHands(true);

  const routes = id ? club.data?.[role] : DOOR_ROUTES;
  if (routes)
    return (
      <Screens key={id} routes={routes} followsAddress={!hasChangedHands} />
    );
  return (
    <View
      style={{
        flex: 1,
        justifyContent: 'center',
        backgroundColor: colours.page,
      }}
    >
      <Placeholder query={club} />
    </View>
  );
}
