import { bordered, corners, stylesHook, TAB_BAR, tint } from '../theme';

export const useBottomStyles = stylesHook((colours) => ({
  lane: {
    position: 'absolute',
    bottom: 0,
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

export const useSideStyles = stylesHook((colours) => ({
  lane: {
    width: TAB_BAR.sideWidth - TAB_BAR.inset,
    marginLeft: TAB_BAR.inset,
    padding: 12,
    borderRadius: corners.card,
    ...bordered(colours),
  },
  // In a short window it gives way to the tabs.
  mark: {
    alignItems: 'center',
    flexShrink: 1,
    marginTop: 8,
    marginBottom: 20,
    overflow: 'hidden',
  },
  bar: { gap: 4 },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingHorizontal: 12,
    borderRadius: corners.button,
  },
  current: { backgroundColor: tint(colours.accent) },
  label: { flex: 1, fontSize: 14, lineHeight: 20, fontWeight: '600' },
}));
