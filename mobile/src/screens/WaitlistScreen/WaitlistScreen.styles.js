import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  about: { minHeight: 80 },
  place: { paddingVertical: 28 },
  position: { fontSize: 64, lineHeight: 72 },
});
