import { useGridMeasures } from '../../../components/listings/GridScreen';
import { ListingCard } from '../../../components/listings/ListingCard';
import { Button } from '../../../components/ui';
import { Section } from './Section';
import { Tiles } from './Tiles';

/** It fills whole rows of two, four and five. */
const MOST_SHOWN = 20;

export function Latest({ listings, onSeeAll }) {
  const { columns, cardWidth } = useGridMeasures();
  return (
    <Section title="Latest pieces" onSeeAll={onSeeAll}>
      <Tiles columns={columns}>
        {listings.slice(0, MOST_SHOWN).map((listing) => (
          <ListingCard key={listing.id} listing={listing} width={cardWidth} />
        ))}
      </Tiles>
      {listings.length > MOST_SHOWN && (
        <Button kind="link" label="See every piece" onPress={onSeeAll} />
      )}
    </Section>
  );
}
