import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  shelf: { gap: 12 },
  steps: { alignItems: 'stretch' },
  step: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 300,
    justifyContent: 'space-between',
  },
});
