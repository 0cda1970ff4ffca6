import { useBadges } from '../../hooks/useClub';
import { IconButton } from '../ui';

export const BagButton = () => (
  <IconButton icon="bag-outline" label="Bag" count={useBadges().bag} to="Bag" />
);
