import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Sends `message` to the screen reader each time it changes to a non-empty string. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
