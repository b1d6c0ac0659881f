import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

const DEBOUNCE_MS = 800;

/** Announces message to the screen reader when it has changed and the user pauses typing. */
export function useAnnouncement(message, { shouldAnnounceOnMount = false } = {}) {
  const lastMessageRef = useRef(shouldAnnounceOnMount ? null : message);
  useEffect(() => {
    if (message === lastMessageRef.current) {
      return undefined;
    }
    const timer = setTimeout(() => {
      lastMessageRef.current = message;
      if (message) {
        AccessibilityInfo.announceForAccessibility(message);
      }
    }, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [message]);
}
