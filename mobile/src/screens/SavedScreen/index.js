import { savedPieces } from '../../api/listings';
import { GridScreen } from '../../components/listings/GridScreen';
import { usePages } from '../../hooks/useRead';

export const SavedScreen = () => (
  <GridScreen
    title="Saved"
    pages={usePages(savedPieces)}
    empty={{
      icon: 'heart-outline',
      title: 'Nothing saved yet',
      detail: 'Press the heart on a piece to keep it here.',
    }}
  />
);
