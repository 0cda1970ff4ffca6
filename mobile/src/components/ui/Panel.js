import { View } from 'react-native';
import { bordered, corners, stylesHook } from '../../theme';
import { Touchable } from './Touchable';

const useStyles = stylesHook((colours) => ({
  panel: {
    gap: 12,
    padding: 16,
    borderRadius: corners.panel,
    ...bordered(colours),
  },
}));

export function Panel({ style, ...props }) {
  const Box = props.onPress || props.to ? Touchable : View;
  return <Box style={[useStyles().panel, style]} {...props} />;
}
