import { Linking, Share } from 'react-native';
import { writeClipboard } from '../device/clipboard';
import { showToast, showUncopied } from '../stores/overlays';
import { mailAddressOf } from '../utils/letters';

// Each resolves to whether the text was handed over.

export async function copyText(text) {
  const isCopied = await writeClipboard(text);
  if (isCopied) showToast('Copied');
  else showUncopied(text);
  return isCopied;
}

/** Most desktop browsers have no share sheet, and get the clipboard instead. */
export const shareText = (message) =>
  Share.share({ message }).then(
    (outcome) => !outcome || outcome.action !== Share.dismissedAction,
    (error) => error.name !== 'AbortError' && copyText(message),
  );

export const openMail = (letter) =>
  // In a browser, any other target would leave an empty tab open.
  Linking.openURL(mailAddressOf(letter), '_self').then(
    () => true,
    () => {
      showToast('No mail app was found. Copy the text instead.', 'bad');
      return false;
    },
  );
