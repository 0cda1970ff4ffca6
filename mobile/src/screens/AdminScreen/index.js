import { Fragment } from 'react';
import { Screen } from '../../components/layout';
import { Heading, Menu } from '../../components/ui';
import { useBadges } from '../../hooks/useClub';

const NOTHING_NEW = {
  urgentEnquiries: 0,
  unseen: { waitlist: 0, enquiries: 0 },
};

const sectionsWith = (counts, { unseen, urgentEnquiries }) => ({
  'The door': [
    {
      to: 'Queue',
      icon: 'hourglass-outline',
      label: 'Waitlist',
      detail: counts.waiting
        ? `${counts.waiting.toLocaleString()} waiting`
        : 'Import, approve and tell applicants',
      count: unseen.waitlist,
    },
    {
      to: 'Enquiries',
      icon: 'mail-outline',
      label: 'Enquiries',
      detail: counts.enquiries
        ? `${counts.enquiries > 99 ? '99+' : counts.enquiries} open`
        : 'From people who cannot sign in',
      count: urgentEnquiries + unseen.enquiries,
    },
    {
      to: 'Codes',
      icon: 'ticket-outline',
      label: 'Club codes',
      detail: 'Invite a guest, or print cards for a party',
    },
    {
      to: 'Members',
      icon: 'people-outline',
      label: 'Members',
      detail: 'Who invited whom, suspensions and resets',
    },
  ],
  Care: [
    {
      to: 'AllRentals',
      icon: 'receipt-outline',
      label: 'Rentals',
      detail: 'Problems and overdue pieces',
      count: counts.rentals,
    },
    {
      to: 'Claims',
      icon: 'shield-checkmark-outline',
      label: 'Open claims',
      detail: 'Decide the fit guarantee',
      count: counts.claims,
    },
    {
      to: 'SupportInbox',
      icon: 'help-buoy-outline',
      label: 'Support',
      detail: "Answer members' questions",
      count: counts.support,
    },
    {
      to: 'Reports',
      icon: 'flag-outline',
      label: 'Reported listings',
      detail: 'Dismiss or take down',
      count: counts.reports,
    },
    {
      to: 'Payouts',
      icon: 'wallet-outline',
      label: 'Payouts',
      detail: 'Mark cash-outs sent or failed',
      count: counts.payouts,
    },
  ],
  Curation: [
    {
      to: 'Collections',
      icon: 'albums-outline',
      label: 'Collections',
      detail: 'What Home shows',
    },
    {
      to: 'AllStories',
      icon: 'sparkles-outline',
      label: 'Stories',
      detail: 'Featured members',
    },
  ],
  'The house': [
    {
      to: 'Club',
      icon: 'settings-outline',
      label: 'Club',
      detail: 'Currency, time zone, rules and backups',
    },
  ],
});

export function AdminScreen() {
  const { admin, attention } = useBadges();
  const sections = sectionsWith(admin ?? {}, attention ?? NOTHING_NEW);
  return (
    <Screen title="Admin" width="list">
      {Object.entries(sections).map(([title, rows]) => (
        <Fragment key={title}>
          <Heading>{title}</Heading>
          <Menu rows={rows} />
        </Fragment>
      ))}
    </Screen>
  );
}
