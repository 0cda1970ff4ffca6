import { bordered, stylesHook, TAB_BAR } from '../theme';

export const useStyles = stylesHook((colours) => ({
  lane: {
    position: 'absolute',
    left: TAB_BAR.inset,
    right: TAB_BAR.inset,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 560,
    height: TAB_BAR.height,
    paddingHorizontal: 6,
    borderRadius: TAB_BAR.radius,
    ...bordered(colours),
    boxShadow: `0 8px 24px ${colours.shadow}`,
  },
  tab: {
    flexGrow: 1,
    minWidth: 44,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  label: { fontSize: 10, lineHeight: 14, fontWeight: '700' },
  badge: { position: 'absolute', top: 6, left: '52%' },
}));
