import * as Clipboard from 'expo-clipboard';
import { Linking, Share } from 'react-native';
import { showToast } from '../stores/overlays';

export async function copyText(text) {
  if (await Clipboard.setStringAsync(text)) showToast('Copied');
  else showToast("We couldn't copy that. Select the text instead.", 'bad');
}

/** Most desktop browsers have no share sheet, and get the clipboard instead. */
export const shareText = (message) =>
  Share.share({ message }).catch(
    (error) => error.name === 'AbortError' || copyText(message),
  );

export const openMail = (address) =>
  Linking.openURL(address).catch(() =>
    showToast('No mail app was found. Copy the invitation instead.', 'bad'),
  );
