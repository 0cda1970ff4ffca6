import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { me } from '../api/account';
import { AdminScreen } from '../screens/AdminScreen';
import { ClosetScreen } from '../screens/ClosetScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { refreshUser, useMe } from '../stores/session';
import { FloatingTabBar } from './FloatingTabBar';

const Tab = createBottomTabNavigator();

function useFreshUser() {
  const { data: user } = useQuery({ ...me, refetchInterval: 60_000 });
  useEffect(() => {
    if (user) refreshUser(user);
  }, [user]);
}

export function Tabs() {
  useFreshUser();
  const isAdmin = useMe().role === 'admin';
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={{ icon: 'home' }}
      />
      <Tab.Screen
        name="Closet"
        component={ClosetScreen}
        options={{ icon: 'shirt' }}
      />
      {isAdmin && (
        <Tab.Screen
          name="Admin"
          component={AdminScreen}
          options={{ icon: 'shield-checkmark' }}
        />
      )}
    </Tab.Navigator>
  );
}
