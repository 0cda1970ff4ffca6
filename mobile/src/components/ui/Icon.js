import { useTheme } from '../../theme';
import { IconSet } from './iconSet';

export function Icon({ name, size = 20, tone = 'text' }) {
  const { colours } = useTheme();
  return <IconSet aria-hidden name={name} size={size} color={colours[tone]} />;
}
