import { Fragment } from 'react';
import { Screen } from '../../components/layout';
import { Heading, Menu } from '../../components/ui';
import { useBadges } from '../../hooks/useClub';

const SECTIONS = {
  'The door': [
    {
      screen: 'Queue',
      icon: 'hourglass-outline',
      label: 'Waitlist',
      detail: 'Import, approve and tell applicants',
      badge: 'waiting',
    },
    {
      screen: 'Enquiries',
      icon: 'mail-outline',
      label: 'Enquiries',
      detail: 'From people who cannot sign in',
      badge: 'enquiries',
    },
    {
      screen: 'Invites',
      icon: 'mail-open-outline',
      label: 'Direct codes',
      detail: 'Invite someone yourself',
    },
    {
      screen: 'PartyCodes',
      icon: 'ticket-outline',
      label: 'Party codes',
      detail: 'Many at once, on cards to print',
    },
    {
      screen: 'Members',
      icon: 'people-outline',
      label: 'Members',
      detail: 'Who invited whom, suspensions and resets',
    },
  ],
  Care: [
    {
      screen: 'AllRentals',
      icon: 'receipt-outline',
      label: 'Rentals',
      detail: 'Problems and overdue pieces',
      badge: 'rentals',
    },
    {
      screen: 'Claims',
      icon: 'shield-checkmark-outline',
      label: 'Open claims',
      detail: 'Decide the fit guarantee',
      badge: 'claims',
    },
    {
      screen: 'SupportInbox',
      icon: 'help-buoy-outline',
      label: 'Support',
      detail: "Answer members' questions",
      badge: 'support',
    },
    {
      screen: 'Reports',
      icon: 'flag-outline',
      label: 'Reported listings',
      detail: 'Dismiss or take down',
      badge: 'reports',
    },
    {
      screen: 'Payouts',
      icon: 'wallet-outline',
      label: 'Payouts',
      detail: 'Mark cash-outs sent or failed',
      badge: 'payouts',
    },
  ],
  Curation: [
    {
      screen: 'Collections',
      icon: 'albums-outline',
      label: 'Collections',
      detail: 'What Home shows',
    },
    {
      screen: 'AllStories',
      icon: 'sparkles-outline',
      label: 'Stories',
      detail: 'Featured members',
    },
  ],
};

export function AdminScreen({ navigation }) {
  const counts = useBadges().admin ?? {};
  return (
    <Screen title="Admin" width="list">
      {Object.entries(SECTIONS).map(([title, rows]) => (
        <Fragment key={title}>
          <Heading>{title}</Heading>
          <Menu
            rows={rows.map(({ screen, badge, ...row }) => ({
              ...row,
              count: counts[badge],
              onPress: () => navigation.navigate(screen),
            }))}
          />
        </Fragment>
      ))}
    </Screen>
  );
}
