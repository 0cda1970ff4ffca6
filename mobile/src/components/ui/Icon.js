import { IconSet } from '../../device/iconSet';
import { useTheme } from '../../theme';

export function Icon({ name, size = 20, tone = 'text' }) {
  const { colours } = useTheme();
  return <IconSet aria-hidden name={name} size={size} color={colours[tone]} />;
}
