import { home } from '../../api/listings';
import { Screen } from '../../components/layout';
import { ListingGrid } from '../../components/listings/ListingGrid';
import { EmptyState } from '../../components/ui';
import { useRead } from '../../hooks/useRead';

export function CollectionScreen({ route }) {
  const query = useRead(home);
  const collection = query.data?.collections.find(
    ({ id }) => id === route.params.id,
  );
  return (
    <Screen title={collection?.title ?? 'Collection'} width="grid" hasOwnScroll>
      <ListingGrid
        pages={{ ...query, items: collection?.listings ?? [] }}
        empty={
          <EmptyState
            icon="albums-outline"
            title="This collection has ended"
            detail="Home has the current ones."
          />
        }
      />
    </Screen>
  );
}
