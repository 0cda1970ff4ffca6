import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../theme';

export function Icon({ name, size = 20, tone = 'text' }) {
  const { colours } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colours[tone]} />;
}
