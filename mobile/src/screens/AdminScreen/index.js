import { queue } from '../../api/entry';
import { Screen } from '../../components/layout';
import { Heading, Menu } from '../../components/ui';
import { useRead } from '../../hooks/useRead';

export function AdminScreen({ navigation }) {
  const counts = useRead(queue({ limit: 1 })).data?.counts;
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
            counts?.waiting,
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
    </Screen>
  );
}
