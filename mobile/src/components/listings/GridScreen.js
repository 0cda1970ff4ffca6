import { useWindowDimensions } from 'react-native';
import { columnWidths, GUTTER } from '../../theme';
import { ListScreen } from '../layout/ListScreen';
import { useRoomForTabs } from '../layout/Screen';
import { ListingCard } from './ListingCard';

const GAP = 12;
const NARROWEST_CARD = 190;

export function useGridMeasures() {
  const width = useWindowDimensions().width - useRoomForTabs().beside;
  const room = Math.min(width, columnWidths.grid) - 2 * GUTTER;
  const columns = Math.max(2, Math.floor(room / NARROWEST_CARD));
  return { columns, cardWidth: (room - GAP * (columns - 1)) / columns };
}

/** A `ListScreen` of cards. */
export function GridScreen({ dates, ...props }) {
  const { columns, cardWidth } = useGridMeasures();
  return (
    <ListScreen
      width="grid"
      numColumns={columns}
      columnWrapperStyle={{ gap: GAP }}
      renderItem={(listing) => (
        <ListingCard listing={listing} width={cardWidth} dates={dates} />
      )}
      {...props}
    />
  );
}
