import { signOut } from '../../api/account';
import { Screen, Stack } from '../../components/layout';
import { Avatar, Heading, Menu, Quiet } from '../../components/ui';
import { countryName } from '../../services/countries';
import { forgetSession, useMe } from '../../stores/session';

/** She is signed out here even when the server cannot be told. */
const leave = () => signOut().then(forgetSession, forgetSession);

export function ClosetScreen({ navigation }) {
  const me = useMe();
  const open = (screen) => () => navigation.navigate(screen);
  return (
    <Screen title="Closet" width="list">
      <Stack centred gap={4}>
        <Avatar person={me} size={96} />
        <Heading centred>{me.displayName}</Heading>
        <Quiet>{countryName(me.country)}</Quiet>
      </Stack>
      <Menu
        rows={[
          {
            icon: 'mail-open-outline',
            label: 'Invites',
            onPress: open('Invites'),
          },
          {
            icon: 'settings-outline',
            label: 'Settings',
            onPress: open('Settings'),
          },
          { icon: 'log-out-outline', label: 'Sign out', onPress: leave },
        ]}
      />
    </Screen>
  );
}
