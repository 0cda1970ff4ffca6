import { bordered, corners, GUTTER, stylesHook } from '../../theme';

export const useStyles = stylesHook((colours) => ({
  // Not the list's gap, which it leaves out when it works out what is on screen.
  row: { paddingTop: 12 },
  rule: { flex: 1, height: 1, backgroundColor: colours.accent },
  ourSide: { alignItems: 'flex-end' },
  theirSide: { alignItems: 'flex-start' },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: corners.panel,
  },
  ours: { backgroundColor: colours.fill },
  theirs: bordered(colours),
  photo: {
    width: 220,
    height: 280,
    maxWidth: '100%',
    borderRadius: corners.field,
  },
  draftPhoto: { width: 56, height: 56, borderRadius: corners.field },
  draft: { minHeight: 48, maxHeight: 120, paddingVertical: 10 },
  openPhoto: { flex: 1, backgroundColor: colours.page },
  closePhoto: { position: 'absolute', right: GUTTER, marginTop: 12 },
}));
