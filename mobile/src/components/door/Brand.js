import { Image, useWindowDimensions } from 'react-native';
import small from '../../../assets/wardrobe-small.webp';
import large from '../../../assets/wardrobe.webp';
import { Text } from '../ui';

const RATIO = 400 / 460;

export const WHAT_THE_CLUB_IS =
  'A community of women who lend and borrow designer fashion from one another, by invitation.';

export const useIsWide = () => useWindowDimensions().width >= 1000;

export const Wordmark = ({ centred }) => (
  <Text
    variant="caps"
    tone="accent"
    centred={centred}
    style={{ fontSize: 13, letterSpacing: 5 }}
  >
    Peer Peer
  </Text>
);

export const Arch = ({ height }) => (
  <Image
    source={height > 100 ? large : small}
    accessible
    accessibilityLabel="A gown, a suit and a slip dress on a brass rail in a lit archway"
    resizeMode="contain"
    style={{ height, width: height * RATIO }}
  />
);
