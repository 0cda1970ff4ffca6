import { Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/ui';
import { Photo } from '../../../components/ui/Photo';
import { useStyles } from '../ThreadScreen.styles';

export function PhotoViewer({ url, onClose }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Modal aria-label="Photo" onRequestClose={onClose}>
      <Photo
        url={url}
        fit="contain"
        label="The photo at full size"
        style={styles.openPhoto}
      />
      <IconButton
        once
        icon="close"
        label="Close"
        onPress={onClose}
        style={[styles.closePhoto, { top }]}
      />
    </Modal>
  );
}
