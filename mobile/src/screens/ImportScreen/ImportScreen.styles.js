import {
  bordered,
  columnWidths,
  corners,
  stylesHook,
  tint,
  TOUCH_SIZE,
} from '../../theme';

export const useStyles = stylesHook((colours) => ({
  pasted: { height: 180 },
  table: { ...bordered(colours), flexGrow: 0, borderRadius: corners.panel },
  tableContent: { flexGrow: 1, flexDirection: 'column' },
  tableRow: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  divided: { borderTopWidth: 1, borderTopColor: colours.border },
  headerRow: { backgroundColor: tint(colours.accent) },
  rowNumber: { width: 36, flexShrink: 0 },
  cell: { width: 128, flexGrow: 1, paddingHorizontal: 4, paddingVertical: 8 },
  cellText: { paddingHorizontal: 4 },
  use: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: corners.field,
  },
  taken: { borderColor: colours.fill, backgroundColor: colours.fill },
  panels: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 340 },
  footer: { width: '100%', maxWidth: columnWidths.form, alignSelf: 'center' },
}));
