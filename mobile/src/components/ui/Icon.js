import font from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import createIconSet from '@expo/vector-icons/createIconSet';
import { GLYPHS } from '../../generated/glyphs';
import { useTheme } from '../../theme';

const Ionicons = createIconSet(GLYPHS, 'ionicons', font);

/** After using a new icon, run `npm run generate`. */
export function Icon({ name, size = 20, tone = 'text' }) {
  const { colours } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colours[tone]} />;
}
