import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { guardPlaceOf, isSecondTap } from '../../device/tapGuard';
import { columnWidths, corners, GUTTER, stylesHook } from '../../theme';
import { Row } from '../layout/Stack';
import { IconButton } from './IconButton';
import { Heading } from './Text';

const useStyles = stylesHook((colours) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colours.scrim },
  sheet: {
    width: '100%',
    maxWidth: columnWidths.form,
    maxHeight: '90%',
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.page,
  },
  atBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: { padding: GUTTER, paddingBottom: 8 },
  content: { gap: 16, padding: GUTTER, paddingTop: 4 },
}));

/** Rises from the bottom on a phone, and is centred on a desktop. */
export function Sheet({
  title,
  onClose,
  hasOwnScroll,
  holdsTyping,
  children,
  ...modal
}) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width <= columnWidths.form;
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      {...modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          { justifyContent: isNarrow ? 'flex-end' : 'center' },
        ]}
      >
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          // A stray tap outside must not throw away what she typed.
          onStartShouldSetResponder={() => !holdsTyping}
          onResponderRelease={(event) => {
            if (isSecondTap(event)) return;
            guardPlaceOf(event);
            onClose();
          }}
        />
        <View
          style={[
            styles.sheet,
            isNarrow && styles.atBottom,
            hasOwnScroll && { height: 600 },
            { paddingBottom: bottom },
          ]}
        >
          <Row spread style={styles.header}>
            <Heading>{title}</Heading>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          {hasOwnScroll ? (
            <View style={[styles.content, { flex: 1 }]}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
