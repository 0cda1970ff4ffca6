import { View } from 'react-native';
import { useMoney } from '../../hooks/useClub';
import { corners } from '../../theme';
import { Row, Stack } from '../layout';
import { Panel, Pill, Quiet, Text } from '../ui';
import { Photo } from '../ui/Photo';

export function ListingStatusPill({ listing: { status, takenDown } }) {
  if (takenDown) return <Pill label="Taken down" tone="bad" />;
  return status === 'active' ? null : <Pill label={status} tone="caution" />;
}

export const Designer = ({ children }) => (
  <Text variant="caps" tone="quiet" numberOfLines={1}>
    {children ?? 'No designer yet'}
  </Text>
);

export function ListingCard({ listing, width, dates }) {
  const money = useMoney();
  const { id, designer, title, size, price7Cents } = listing;
  return (
    <Panel
      to={['Item', { id, ...dates }]}
      style={{
        width,
        gap: 0,
        padding: 0,
        overflow: 'hidden',
        borderRadius: corners.card,
      }}
    >
      <Photo url={listing.thumbnailUrl} style={{ aspectRatio: 4 / 5 }} />
      <Stack gap={2} style={{ padding: 12 }}>
        <Designer>{designer}</Designer>
        <Text variant="label" numberOfLines={1}>
          {title ?? 'Untitled'}
        </Text>
        <Row spread wrap gap={4}>
          <Quiet numberOfLines={1}>{size}</Quiet>
          {price7Cents ? (
            <Text variant="label" tone="accent" style={{ flexShrink: 0 }}>
              {money(price7Cents)}
              <Quiet> / week</Quiet>
            </Text>
          ) : null}
        </Row>
        <View style={{ alignItems: 'flex-start' }}>
          <ListingStatusPill listing={listing} />
        </View>
      </Stack>
    </Panel>
  );
}
