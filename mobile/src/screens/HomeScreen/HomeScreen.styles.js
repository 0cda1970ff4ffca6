import { corners, stylesHook, tint } from '../../theme';

export const useStyles = stylesHook((colours) => ({
  shelf: { gap: 12 },
  level: { alignItems: 'stretch' },
  step: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 300,
    justifyContent: 'space-between',
  },
  mount: {
    padding: 4,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: colours.brass,
  },
  welcome: {
    padding: 16,
    borderRadius: corners.panel,
    backgroundColor: tint(colours.accent),
  },
  greeting: { paddingRight: 28, fontWeight: '300' },
  firstSteps: { maxWidth: 400 },
  firstStep: { flexGrow: 1, paddingHorizontal: 8 },
  dismiss: { position: 'absolute', top: 4, right: 4 },
  category: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
  },
  story: {
    flexDirection: 'row',
    gap: 0,
    padding: 0,
    overflow: 'hidden',
    borderRadius: corners.card,
  },
  storyPicture: { width: '38%', maxWidth: 280, minHeight: 180 },
  storyWords: { padding: 16, justifyContent: 'center' },
}));
