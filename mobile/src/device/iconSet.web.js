import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '../../assets/built/glyphs.json';
import font from '../../assets/built/icons.ttf';

export const IconSet = createIconSet(glyphs, 'ionicons', font);
