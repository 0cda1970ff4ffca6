import { View } from 'react-native';

export const Stack = ({ gap = 16, grow, centred, style, ...props }) => (
  <View
    style={[
      { gap },
      grow && { flex: 1 },
      centred && { alignItems: 'center' },
      style,
    ]}
    {...props}
  />
);

export const Row = ({ gap = 12, spread, wrap, style, ...props }) => (
  <View
    style={[
      { flexDirection: 'row', alignItems: 'center', gap },
      spread && { justifyContent: 'space-between' },
      wrap && { flexWrap: 'wrap' },
      style,
    ]}
    {...props}
  />
);
