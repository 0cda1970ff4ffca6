import { home } from '../../api/listings';
import { GridScreen } from '../../components/listings/GridScreen';
import { useRead } from '../../hooks/useRead';

export function CollectionScreen({ route }) {
  const query = useRead(home);
  const collection = query.data?.collections.find(
    ({ id }) => id === route.params.id,
  );
  return (
    <GridScreen
      title={collection?.title ?? 'Collection'}
      pages={{ ...query, items: collection?.listings ?? [] }}
      empty={{
        icon: 'albums-outline',
        title: 'This collection has ended',
        detail: 'Home has the current ones.',
      }}
    />
  );
}
