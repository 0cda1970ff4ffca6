import { members } from '../../api/account';
import { SearchBox } from '../../components/form';
import { ListScreen } from '../../components/layout';
import { MemberCard } from '../../components/members/MemberCard';
import { usePages } from '../../hooks/useRead';
import { useSearch } from '../../hooks/useSearch';

export function MembersScreen() {
  const [q, box] = useSearch();
  return (
    <ListScreen
      title="Members"
      pages={usePages(members({ q }))}
      header={<SearchBox label="Search name or email" {...box} />}
      empty={{
        icon: 'people-outline',
        title: 'No one matches',
        detail: 'Try part of a name or email.',
      }}
      renderItem={(member) => <MemberCard member={member} />}
    />
  );
}
