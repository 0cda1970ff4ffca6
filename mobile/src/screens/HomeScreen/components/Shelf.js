import { FlatList } from 'react-native';
import { Row, Stack } from '../../../components/layout';
import { useGridMeasures } from '../../../components/listings/GridScreen';
import { ListingCard } from '../../../components/listings/ListingCard';
import { Button, Heading, Text } from '../../../components/ui';
import { styles } from '../HomeScreen.styles';

export function Shelf({ title, kind, listings, onSeeAll }) {
  const { cardWidth } = useGridMeasures();
  if (listings.length === 0) return null;
  return (
    <Stack gap={8}>
      <Row spread>
        <Stack grow gap={0}>
          {kind && (
            <Text variant="caps" tone="accent">
              {kind}
            </Text>
          )}
          <Heading>{title}</Heading>
        </Stack>
        <Button
          compact
          kind="link"
          label="See all"
          aria-label={`See all: ${title}`}
          onPress={onSeeAll}
        />
      </Row>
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
    </Stack>
  );
}
