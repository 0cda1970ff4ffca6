import { Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/ui';
import { Photo } from '../../../components/ui/Photo';
import { GUTTER, useTheme } from '../../../theme';

export function PhotoViewer({ url, onClose }) {
  const { colours } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <Modal aria-label="Photo" onRequestClose={onClose}>
      <Photo
        url={url}
        fit="contain"
        label="The photo at full size"
        style={{ flex: 1, backgroundColor: colours.page }}
      />
      <IconButton
        once
        icon="close"
        label="Close"
        onPress={onClose}
        style={{ position: 'absolute', top: top + 12, right: GUTTER }}
      />
    </Modal>
  );
}
