import { FlatList } from 'react-native';
import { useGridMeasures } from '../../../components/listings/GridScreen';
import { ListingCard } from '../../../components/listings/ListingCard';
import { useStyles } from '../HomeScreen.styles';
import { Section } from './Section';

export function Shelf({ listings, ...heading }) {
  const styles = useStyles();
  const { cardWidth } = useGridMeasures();
  if (listings.length === 0) return null;
  return (
    <Section {...heading}>
      <FlatList
        horizontal
        data={listings}
        initialNumToRender={6}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.shelf}
        // A little narrower than the grid's, so that the next card peeps in.
        renderItem={({ item }) => (
          <ListingCard listing={item} width={cardWidth - 14} />
        )}
      />
    </Section>
  );
}
