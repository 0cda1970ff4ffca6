import { stylesHook } from '../../theme';

export const useStyles = stylesHook((colours) => ({
  print: { flexGrow: 1 },
  lot: { paddingTop: 24, paddingBottom: 8 },
  row: { borderTopWidth: 1, borderTopColor: colours.border },
  line: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 8 },
  code: { flexGrow: 1, flexShrink: 0, letterSpacing: 1 },
  actions: { paddingBottom: 12 },
}));
