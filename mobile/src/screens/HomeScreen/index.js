import { home } from '../../api/listings';
import { Loaded, Screen } from '../../components/layout';
import { BagButton } from '../../components/rentals/BagButton';
import { Button, EmptyState, Menu } from '../../components/ui';
import { useRead } from '../../hooks/useRead';
import { useSearchFilters } from '../../stores/searchFilters';
import { useMe } from '../../stores/session';
import { OpeningCard } from './components/OpeningCard';
import { Shelf } from './components/Shelf';

export function HomeScreen({ navigation }) {
  const { role } = useMe();

  function browseNewest() {
    useSearchFilters.setState(useSearchFilters.getInitialState());
    navigation.navigate('Search');
  }

  return (
    <Screen title="Home" width="grid" actions={<BagButton />}>
      {role === 'admin' && <OpeningCard />}
      <Loaded query={useRead(home)}>
        {({ newToday, collections, earlier }) => (
          <>
            {newToday.length + earlier.length === 0 && (
              <EmptyState
                icon="shirt-outline"
                title="No listings yet — be the first to lend."
              >
                <Button label="List a piece" to="ListItem" />
              </EmptyState>
            )}
            <Shelf
              title="New today"
              listings={newToday}
              onSeeAll={browseNewest}
            />
            {collections.map(({ id, title, kind, listings }) => (
              <Shelf
                key={id}
                title={title}
                kind={kind}
                listings={listings}
                onSeeAll={() => navigation.navigate('Collection', { id })}
              />
            ))}
            <Shelf
              title="Recently listed"
              listings={earlier}
              onSeeAll={browseNewest}
            />
            <Menu
              rows={[
                {
                  icon: 'sparkles-outline',
                  label: 'Featured members',
                  detail: 'The women behind the wardrobes',
                  to: 'Stories',
                },
              ]}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
