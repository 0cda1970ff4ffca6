import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { guardedScreen } from '../components/failures';
import { BarePage, Placeholder } from '../components/layout';
import { useClub } from '../hooks/useClub';
import { useMe, useSession } from '../stores/session';
import { useTheme } from '../theme';
import { DOOR_ROUTES } from './doorRoutes';
import { linkingFor } from './linking';
import { Stack } from './Stack';
import { useClubRoutes } from './useClubRoutes';

const DOCUMENT_TITLE = {
  formatter: (options) =>
    [options?.title, 'Peer Peer'].filter(Boolean).join(' · '),
};

/** After a sign-in or sign-out, it goes on from her `lastPlace` rather than from the address. */
function Screens({ routes, lastPlace, onMove }) {
  const { isDark, colours } = useTheme();
  const linking = useMemo(() => linkingFor(routes), [routes]);
  const [initialState] = useState(
    () =>
      lastPlace &&
      linking.stateAfter(
        lastPlace,
        Boolean(useSession.getState().whySignedOut),
      ),
  );
  const container = useNavigationContainerRef();
  const notePlace = () => onMove(linking.placeIn(container.getRootState()));
  useEffect(() => {
    const wanted = linking.stateOnPromotion();
    if (wanted && container.getCurrentRoute()?.name === 'Home')
      container.resetRoot(wanted);
  }, [linking, container]);
  const base = isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      ref={container}
      linking={linking}
      onReady={notePlace}
      onStateChange={notePlace}
      initialState={initialState}
      documentTitle={DOCUMENT_TITLE}
      theme={{ ...base, colors: { ...base.colors, background: colours.page } }}
    >
      <Stack.Navigator
        screenLayout={guardedScreen}
        screenOptions={{ headerShown: false }}
      >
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
  const { id, role } = useMe();
  const club = useClubRoutes(Boolean(id));
  const [place, setPlace] = useState();
  // Asked for ahead of her screens, so that their prices need not wait for the currency.
  useClub();

  const routes = id ? club.data?.[role] : DOOR_ROUTES;
  if (routes)
    return (
      <Screens key={id} routes={routes} lastPlace={place} onMove={setPlace} />
    );
  return (
    <BarePage>
      <Placeholder query={club} />
    </BarePage>
  );
}
