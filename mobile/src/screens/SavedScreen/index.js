import { savedPieces } from '../../api/listings';
import { GridScreen } from '../../components/listings/GridScreen';
import { Notice } from '../../components/ui';
import { usePages } from '../../hooks/useRead';

const NOTHING_SAVED = {
  icon: 'heart-outline',
  title: 'Nothing saved yet',
  detail: 'Press the heart on a piece to keep it here.',
};

const pausedNote = (count) =>
  count === 1
    ? '1 saved piece is paused. It returns here when it is on offer again.'
    : `${count} saved pieces are paused. They return here when they are on offer again.`;

export function SavedScreen() {
  const pages = usePages(savedPieces);
  const count = pages.firstPage?.pausedCount;
  const note = count > 0 && pausedNote(count);
  return (
    <GridScreen
      title="Saved"
      pages={pages}
      header={note && pages.items.length > 0 && <Notice text={note} />}
      empty={
        note
          ? { ...NOTHING_SAVED, title: 'Paused for now', detail: note }
          : NOTHING_SAVED
      }
    />
  );
}
