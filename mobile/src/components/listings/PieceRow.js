import { corners } from '../../theme';
import { Row, Stack } from '../layout';
import { Text } from '../ui';
import { Photo } from '../ui/Photo';
import { Designer } from './ListingCard';

/** A small picture and name of a listing, bag line or rental, with `children` beneath. */
export const PieceRow = ({ piece, trailing, children }) => (
  <Row>
    <Photo
      url={piece.thumbnailUrl ?? piece.photoUrl}
      small={!piece.thumbnailUrl}
      style={{ width: 60, height: 76, borderRadius: corners.field }}
    />
    <Stack grow gap={2}>
      <Designer>{piece.designer}</Designer>
      <Text variant="strong" numberOfLines={2}>
        {piece.title}
      </Text>
      {children}
    </Stack>
    {trailing}
  </Row>
);
