import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  shelf: { gap: 12 },
});
