import { useState } from 'react';
import { members } from '../../api/account';
import { SearchBox } from '../../components/form';
import { PagedList, Screen } from '../../components/layout';
import { MemberCard } from '../../components/members/MemberCard';
import { EmptyState } from '../../components/ui';
import { usePages } from '../../hooks/useRead';
import { useSettled } from '../../hooks/useSettled';

export function MembersScreen() {
  const [search, setSearch] = useState('');
  const pages = usePages(members({ q: useSettled(search) }));
  return (
    <Screen title="Members" width="list" hasOwnScroll>
      <PagedList
        pages={pages}
        header={
          <SearchBox
            label="Search name or email"
            value={search}
            onChangeText={setSearch}
          />
        }
        empty={
          <EmptyState
            icon="people-outline"
            title="No one matches"
            detail="Try part of a name or email."
          />
        }
        renderItem={(member) => <MemberCard member={member} />}
      />
    </Screen>
  );
}
