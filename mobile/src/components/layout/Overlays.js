import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlays } from '../../stores/overlays';
import { columnWidths, corners, GUTTER, stylesHook } from '../../theme';
import { Button, Notice } from '../ui';
import { CopyByHand } from './CopyByHand';
import { Question } from './Question';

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

/** The current toast and sheets. Inside each screen, so they show above iOS modals. */
export function Overlays() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { toast, question, uncopied } = useOverlays();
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
            <Notice {...toast} isAnnounced={false}>
              {toast.undo && (
                <Button compact label="Undo" onPress={toast.undo} />
              )}
            </Notice>
          </View>
        </View>
      )}
      {question && <Question {...question} />}
      {uncopied ? <CopyByHand text={uncopied} /> : null}
    </>
  );
}
