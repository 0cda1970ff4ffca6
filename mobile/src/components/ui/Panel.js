import { View } from 'react-native';
import { corners, stylesHook } from '../../theme';
import { Touchable } from './Touchable';

const useStyles = stylesHook((colours) => ({
  panel: {
    gap: 12,
    padding: 16,
    borderRadius: corners.panel,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.panel,
  },
}));

export function Panel({ style, ...props }) {
  const Box = props.onPress ? Touchable : View;
  return <Box style={[useStyles().panel, style]} {...props} />;
}
