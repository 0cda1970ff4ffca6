import { Screen } from '../../components/layout';
import { Heading, Menu } from '../../components/ui';
import { useBadges } from '../../hooks/useClub';

export function AdminScreen({ navigation }) {
  const { waiting, claims, support } = useBadges().admin ?? {};
  const row = (screen, icon, label, detail, count) => ({
    icon: `${icon}-outline`,
    label,
    detail,
    count,
    onPress: () => navigation.navigate(screen),
  });
  return (
    <Screen title="Admin" width="list">
      <Heading>The door</Heading>
      <Menu
        rows={[
          row(
            'Queue',
            'hourglass',
            'Waitlist',
            'Approve or reject applicants',
            waiting,
          ),
          row(
            'Invites',
            'mail-open',
            'Direct codes',
            'Invite someone yourself',
          ),
          row(
            'Members',
            'people',
            'Members',
            'Who invited whom, suspensions and resets',
          ),
        ]}
      />
      <Heading>Care</Heading>
      <Menu
        rows={[
          row(
            'Claims',
            'shield-checkmark',
            'Open claims',
            'Decide the fit guarantee',
            claims,
          ),
          row(
            'SupportInbox',
            'help-buoy',
            'Support',
            "Answer members' questions",
            support,
          ),
          row('Reports', 'flag', 'Reported listings', 'Dismiss or take down'),
          row('Payouts', 'wallet', 'Payouts', 'Mark cash-outs sent or failed'),
        ]}
      />
      <Heading>Curation</Heading>
      <Menu
        rows={[
          row('Collections', 'albums', 'Collections', 'What Home shows'),
          row('AllStories', 'sparkles', 'Stories', 'Featured members'),
        ]}
      />
    </Screen>
  );
}
