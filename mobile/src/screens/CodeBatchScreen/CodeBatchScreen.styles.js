import { stylesHook } from '../../theme';

export const useStyles = stylesHook((colours) => ({
  // On a phone, printing takes a line and the other tools share the next.
  print: { flexGrow: 1, flexBasis: 260 },
  tool: { flexGrow: 1 },
  lot: { paddingTop: 24, paddingBottom: 8 },
  row: { borderTopWidth: 1, borderTopColor: colours.border },
  line: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 8 },
  code: { flexGrow: 1, flexShrink: 0, letterSpacing: 1 },
  actions: { paddingBottom: 12 },
}));
