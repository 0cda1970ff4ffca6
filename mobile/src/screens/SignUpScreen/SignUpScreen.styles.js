import { Platform, StyleSheet } from 'react-native';
import { typeScale } from '../../theme';

const { lineHeight: _, ...codeType } = typeScale.code;

export const styles = StyleSheet.create({
  code: {
    ...codeType,
    ...Platform.select({ web: { textTransform: 'uppercase' } }),
  },
});
