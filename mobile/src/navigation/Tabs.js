import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { me } from '../api/account';
import { guardedScreen } from '../components/failures';
import { IsTab } from '../components/layout/Screen';
import { onNotificationOpened } from '../device/notifications';
import { useBadges } from '../hooks/useClub';
import { useIsWide } from '../hooks/useIsWide';
import { resumePicking } from '../hooks/usePicker';
import { AdminScreen } from '../screens/AdminScreen';
import { ClosetScreen } from '../screens/ClosetScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { MessagesScreen } from '../screens/MessagesScreen';
import { OrdersScreen } from '../screens/OrdersScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { followClub } from '../services/liveUpdates';
import { useFailedCount } from '../services/outbox';
import { refreshUser, useMe, useSession } from '../stores/session';
import { FloatingTabBar } from './FloatingTabBar';

const Tab = createBottomTabNavigator();

/** The tabs stay mounted for as long as she is signed in, so these live here. */
function useMembership(navigation) {
  const token = useSession((session) => session.token);
  const { id } = useMe();
  const { data: user } = useQuery({ ...me, refetchInterval: 60_000 });
  useEffect(() => {
    if (user) refreshUser(user);
  }, [user]);
  useEffect(() => (token ? followClub(token, id) : undefined), [token, id]);
  useEffect(() => {
    const open = (target) => navigation.navigate(...target);
    resumePicking(open);
    return onNotificationOpened(open);
  }, [navigation]);
}

export function Tabs({ navigation }) {
  useMembership(navigation);
  const isAdmin = useMe().role === 'admin';
  const { borrowing, lending, messages = 0, attention } = useBadges();
  const unsent = useFailedCount();
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  const tab = (name, component, icon, tabBarBadge) => (
    <Tab.Screen
      name={name}
      component={component}
      options={{ icon, tabBarBadge }}
    />
  );
  return (
    <IsTab value>
      <Tab.Navigator
        tabBar={(props) => <FloatingTabBar {...props} />}
        screenLayout={guardedScreen}
        screenOptions={{ headerShown: false, tabBarPosition }}
      >
        {tab('Home', HomeScreen, 'home')}
        {tab('Search', SearchScreen, 'search')}
        {tab('Orders', OrdersScreen, 'receipt', borrowing + lending)}
        {tab('Messages', MessagesScreen, 'chatbubbles', messages + unsent)}
        {tab('Closet', ClosetScreen, 'shirt')}
        {isAdmin &&
          tab('Admin', AdminScreen, 'shield-checkmark', attention?.total)}
      </Tab.Navigator>
    </IsTab>
  );
}
