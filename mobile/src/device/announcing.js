import { AccessibilityInfo, Platform } from 'react-native';

/** Has a phone's screen reader say `text`. A browser's follows the roles instead. */
export function announce(text) {
  if (text && Platform.OS !== 'web')
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {
      queue: true,
    });
}
