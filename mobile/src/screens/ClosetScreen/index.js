import { myCloset } from '../../api/listings';
import { GridScreen } from '../../components/listings/GridScreen';
import { MemberHeading } from '../../components/members/MemberLink';
import { Heading, IconButton, Menu } from '../../components/ui';
import { useMoney } from '../../hooks/useClub';
import { usePages } from '../../hooks/useRead';
import { leaveClub } from '../../services/signingOut';
import { useMe } from '../../stores/session';

export function ClosetScreen() {
  const me = useMe();
  const money = useMoney();
  const header = (
    <>
      <MemberHeading person={me} />
      <Menu
        rows={[
          { icon: 'mail-open-outline', label: 'Invites', to: 'Invites' },
          {
            icon: 'wallet-outline',
            label: 'Credits',
            detail: `${money(me.creditCents ?? 0)} to spend or cash out`,
            to: 'Credits',
          },
          { icon: 'calendar-outline', label: 'Days off', to: 'DaysOff' },
          { icon: 'heart-outline', label: 'Saved', to: 'Saved' },
          { icon: 'settings-outline', label: 'Settings', to: 'Settings' },
          { icon: 'log-out-outline', label: 'Sign out', onPress: leaveClub },
        ]}
      />
      <Heading>Your pieces</Heading>
    </>
  );
  return (
    <GridScreen
      title="Closet"
      actions={
        <IconButton
          kind="filled"
          icon="add"
          label="List a piece"
          to="ListItem"
        />
      }
      pages={usePages(myCloset)}
      header={header}
      empty={{
        icon: 'shirt-outline',
        title: 'Nothing listed yet',
        detail: 'Press + to lend your first piece.',
      }}
    />
  );
}
