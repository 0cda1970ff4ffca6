import { StyleSheet } from 'react-native';
import { corners } from '../../theme';

export const styles = StyleSheet.create({
  cover: { aspectRatio: 4 / 3, borderRadius: corners.field },
});
