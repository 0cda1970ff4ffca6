import { myCloset } from '../../api/listings';
import { Screen } from '../../components/layout';
import { ListingGrid } from '../../components/listings/ListingGrid';
import { MemberHeading } from '../../components/members/MemberLink';
import { EmptyState, Heading, IconButton, Menu } from '../../components/ui';
import { useMoney } from '../../hooks/useClub';
import { usePages } from '../../hooks/useRead';
import { leaveClub } from '../../services/signingOut';
import { useMe } from '../../stores/session';

export function ClosetScreen({ navigation }) {
  const me = useMe();
  const money = useMoney();
  const open = (screen) => () => navigation.navigate(screen);
  const header = (
    <>
      <MemberHeading person={me} />
      <Menu
        rows={[
          {
            icon: 'mail-open-outline',
            label: 'Invites',
            onPress: open('Invites'),
          },
          {
            icon: 'wallet-outline',
            label: 'Credits',
            detail: `${money(me.creditCents ?? 0)} to spend or cash out`,
            onPress: open('Credits'),
          },
          { icon: 'heart-outline', label: 'Saved', onPress: open('Saved') },
          {
            icon: 'settings-outline',
            label: 'Settings',
            onPress: open('Settings'),
          },
          { icon: 'log-out-outline', label: 'Sign out', onPress: leaveClub },
        ]}
      />
      <Heading>Your pieces</Heading>
    </>
  );
  return (
    <Screen
      title="Closet"
      width="grid"
      hasOwnScroll
      actions={
        <IconButton
          kind="filled"
          icon="add"
          label="List a piece"
          onPress={open('ListItem')}
        />
      }
    >
      <ListingGrid
        pages={usePages(myCloset)}
        header={header}
        empty={
          <EmptyState
            icon="shirt-outline"
            title="Nothing listed yet"
            detail="Press + to lend your first piece."
          />
        }
      />
    </Screen>
  );
}
