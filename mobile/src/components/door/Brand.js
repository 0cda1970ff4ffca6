import { Image } from 'react-native';
import small from '../../../assets/wardrobe-small.webp';
import large from '../../../assets/wardrobe.webp';
import { Text } from '../ui';

const RATIO = 400 / 460;

export const WHAT_THE_CLUB_IS =
  'A community of women who lend and borrow designer fashion from one another, by invitation.';

export const Wordmark = ({ size = 13, ...props }) => (
  <Text
    variant="caps"
    tone="accent"
    style={{ fontSize: size, lineHeight: size + 3, letterSpacing: 5 }}
    {...props}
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
