import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  stacked: { gap: 16 },
  sideBySide: { flexDirection: 'row', gap: 40 },
  names: { alignItems: 'flex-start' },
  lenderButton: { flex: 1 },
});
