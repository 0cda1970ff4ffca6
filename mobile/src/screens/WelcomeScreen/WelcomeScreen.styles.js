import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  stacked: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    paddingTop: 20,
  },
  sideBySide: { flexDirection: 'row-reverse', gap: 88 },
  words: { width: '100%', maxWidth: 420 },
  largeHeadline: { fontSize: 56, lineHeight: 60, letterSpacing: -1.6 },
});
