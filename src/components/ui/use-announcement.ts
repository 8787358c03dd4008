import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader announce `text` each time it changes to a value other than null. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text !== null) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
