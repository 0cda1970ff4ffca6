import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  rules: { height: 360 },
});
