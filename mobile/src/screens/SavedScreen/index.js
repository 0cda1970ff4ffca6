import { savedPieces } from '../../api/listings';
import { Screen } from '../../components/layout';
import { ListingGrid } from '../../components/listings/ListingGrid';
import { EmptyState } from '../../components/ui';
import { usePages } from '../../hooks/useRead';

export const SavedScreen = () => (
  <Screen title="Saved" width="grid" hasOwnScroll>
    <ListingGrid
      pages={usePages(savedPieces)}
      empty={
        <EmptyState
          icon="heart-outline"
          title="Nothing saved yet"
          detail="Press the heart on a piece to keep it here."
        />
      }
    />
  </Screen>
);
