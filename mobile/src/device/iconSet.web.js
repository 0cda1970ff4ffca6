import { Text } from 'react-native';
import glyphs from '../../assets/built/glyphs.json';
import fontUrl from '../../assets/built/icons.ttf';

const fontFamily = 'ionicons';

document.fonts.add(
  new FontFace(fontFamily, `url("${fontUrl}")`, { display: 'block' }),
);

export const IconSet = ({ name, size, color, ...props }) => (
  <Text
    style={{
      fontFamily,
      fontSize: size,
      fontWeight: 'normal',
      width: size,
      color,
      userSelect: 'none',
    }}
    {...props}
  >
    {name in glyphs ? String.fromCodePoint(glyphs[name]) : '?'}
  </Text>
);
