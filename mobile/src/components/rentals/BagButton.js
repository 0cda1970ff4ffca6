import { useNavigation } from '@react-navigation/native';
import { useBadges } from '../../hooks/useClub';
import { IconButton } from '../ui';

export function BagButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="bag-outline"
      label="Bag"
      count={useBadges().bag}
      onPress={() => navigation.navigate('Bag')}
    />
  );
}
