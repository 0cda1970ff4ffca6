export const GUTTER = 20;
export const TOUCH_SIZE = 44;
export const INPUT_HEIGHT = 56;
export const TAB_BAR = { height: 70, radius: 30, inset: 15, sideWidth: 216 };

export const corners = { pill: 6, field: 10, button: 12, panel: 16, card: 20 };

export const columnWidths = { form: 480, list: 760, grid: 1120, table: 1360 };

export const typeScale = {
  display: {
    fontSize: 36,
    lineHeight: 41,
    fontWeight: '300',
    letterSpacing: -0.8,
  },
  title: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '700',
    letterSpacing: -0.4,
  },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  caps: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  code: { fontSize: 24, lineHeight: 32, fontWeight: '700', letterSpacing: 2 },
};
