import { StyleSheet } from 'react-native';
import { corners } from '../../theme';

export const styles = StyleSheet.create({
  video: { width: '100%', aspectRatio: 16 / 9, borderRadius: corners.panel },
});
