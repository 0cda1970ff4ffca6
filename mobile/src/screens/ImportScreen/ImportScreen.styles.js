import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  pasted: { height: 180 },
});
