import { corners, INPUT_HEIGHT, stylesHook } from '../../theme';

export const useFormStyles = stylesHook((colours) => ({
  box: {
    minHeight: INPUT_HEIGHT,
    paddingHorizontal: 16,
    borderRadius: corners.field,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.panel,
  },
  input: { fontSize: 16, color: colours.text, outlineColor: colours.accent },
  multiline: { minHeight: 112, paddingVertical: 14, textAlignVertical: 'top' },
  invalid: { borderColor: colours.bad },
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  withTrailing: { paddingRight: 56 },
  trailing: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 6,
    justifyContent: 'center',
  },
  withLeading: { paddingLeft: 44 },
  leading: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 14,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
