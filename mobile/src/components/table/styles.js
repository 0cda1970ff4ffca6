import { stylesHook, tint, TOUCH_SIZE } from '../../theme';

export const useTableStyles = stylesHook((colours) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
  },
  resting: { backgroundColor: colours.panel },
  ticked: { backgroundColor: tint(colours.accent) },
  focused: { boxShadow: `inset 3px 0 0 ${colours.accent}` },
  tick: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    userSelect: 'none',
  },
  cells: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 12,
  },
  headings: { minHeight: 28 },
  pastTicks: { marginLeft: TOUCH_SIZE },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    overflow: 'hidden',
  },
}));
