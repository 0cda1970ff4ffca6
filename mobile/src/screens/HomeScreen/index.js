import { home } from '../../api/listings';
import { Wordmark } from '../../components/door/Brand';
import { Loaded, Screen } from '../../components/layout';
import { BagButton } from '../../components/rentals/BagButton';
import { Button, EmptyState } from '../../components/ui';
import { useRead } from '../../hooks/useRead';
import { useSearchFilters } from '../../stores/searchFilters';
import { useMe } from '../../stores/session';
import { Categories } from './components/Categories';
import { Featured } from './components/Featured';
import { Latest } from './components/Latest';
import { OpeningCard } from './components/OpeningCard';
import { Shelf } from './components/Shelf';
import { WelcomeCard } from './components/WelcomeCard';

export function HomeScreen({ navigation }) {
  const isAdmin = useMe().role === 'admin';

  function browse(filters) {
    useSearchFilters.setState({
      ...useSearchFilters.getInitialState(),
      filters,
    });
    navigation.navigate('Search');
  }
  const browseAll = () => browse({});

  return (
    <Screen
      title={<Wordmark size={20} />}
      pageTitle="Home"
      width="grid"
      actions={<BagButton />}
    >
      {isAdmin && <OpeningCard />}
      <Loaded query={useRead(home)}>
        {({ welcome, newToday, collections, earlier, story }) => {
          const latest = [...newToday, ...earlier];
          const hasPieces = latest.length > 0;
          return (
            <>
              {welcome && !isAdmin && <WelcomeCard {...welcome} />}
              <Shelf
                title="New today"
                listings={newToday}
                onSeeAll={browseAll}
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
              {hasPieces ? (
                <Categories onChoose={(category) => browse({ category })} />
              ) : (
                <EmptyState
                  icon="shirt-outline"
                  title="No listings yet — be the first to lend."
                >
                  <Button kind="secondary" label="List a piece" to="ListItem" />
                </EmptyState>
              )}
              {story && (
                <Featured
                  story={story}
                  onSeeAll={() => navigation.navigate('Stories')}
                />
              )}
              {hasPieces && <Latest listings={latest} onSeeAll={browseAll} />}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
