import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlays } from '../../stores/overlays';
import { columnWidths, corners, GUTTER, stylesHook } from '../../theme';
import { Button, Notice, Sheet, Text } from '../ui';

const useStyles = stylesHook((colours) => ({
  lane: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: columnWidths.form,
    borderRadius: corners.field,
    backgroundColor: colours.panel,
    boxShadow: `0 8px 24px ${colours.shadow}`,
  },
}));

/** The current toast and question. Inside each screen, so they show above iOS modals. */
export function Overlays() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { toast, question } = useOverlays();
  return (
    <>
      {toast && (
        <View style={[styles.lane, { top: top + 12 }]}>
          <View
            style={[
              styles.toast,
              { pointerEvents: toast.undo ? 'auto' : 'none' },
            ]}
          >
            <Notice {...toast}>
              {toast.undo && (
                <Button
                  compact
                  kind="secondary"
                  label="Undo"
                  onPress={toast.undo}
                />
              )}
            </Notice>
          </View>
        </View>
      )}
      {question && (
        <Sheet title={question.title} onClose={() => question.answer(false)}>
          <Text tone="quiet">{question.detail}</Text>
          <Button
            label={question.yes}
            kind={question.isDestructive ? 'danger' : 'primary'}
            onPress={() => question.answer(true)}
          />
          <Button
            label="Not now"
            kind="secondary"
            onPress={() => question.answer(false)}
          />
        </Sheet>
      )}
    </>
  );
}
