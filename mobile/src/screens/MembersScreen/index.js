import { exportMembers, members } from '../../api/account';
import { SearchBox } from '../../components/form';
import {
  MemberCard,
  StandingPills,
  wayInOf,
} from '../../components/members/MemberCard';
import { TableScreen } from '../../components/table';
import { ActionButton, Text } from '../../components/ui';
import { saveFile } from '../../device/documents';
import { usePages } from '../../hooks/useRead';
import { useSearch } from '../../hooks/useSearch';
import { countryName } from '../../utils/countries';
import { shortDate } from '../../utils/wording';

const COLUMNS = [
  {
    title: 'Name',
    flex: 4,
    cell: (member) => (
      <>
        <Text variant="label" numberOfLines={1}>
          {member.displayName}
        </Text>
        <StandingPills member={member} />
      </>
    ),
  },
  { title: 'Email', flex: 4, cell: ({ email }) => email },
  { title: 'Country', flex: 2, cell: ({ country }) => countryName(country) },
  { title: 'Came in', flex: 3, cell: wayInOf },
  {
    title: 'Joined',
    width: 104,
    cell: ({ createdAt }) => shortDate(createdAt),
  },
];

export function MembersScreen({ navigation }) {
  const [q, box] = useSearch();
  const pages = usePages(members({ q }));
  return (
    <TableScreen
      title="Members"
      actions={
        <ActionButton
          compact
          icon="download-outline"
          label={q ? 'Export matches' : 'Export'}
          disabled={pages.items.length === 0}
          write={async () => saveFile('members.csv', await exportMembers(q))}
        />
      }
      pages={pages}
      header={<SearchBox label="Search name or email" {...box} />}
      empty={{
        icon: 'people-outline',
        title: 'No one matches',
        detail: 'Try part of a name or email.',
      }}
      columns={COLUMNS}
      onOpen={({ id }) => navigation.push('Member', { id })}
      renderCard={(member) => <MemberCard member={member} />}
    />
  );
}
