import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Reads `message` aloud on iOS, where `aria-live` has no effect. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
