import { useEffect, useRef } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useI18n, useServices } from '../providers/ServicesProvider';

/** Announces a changed result or errorText, and plays a haptic when the status changes. */
export function useResultFeedback(view, errorText) {
  const { joinQuantityParts } = useI18n();
  const { haptics } = useServices();
  const status = view?.status ?? null;
  const lastStatusRef = useRef(status);

  useAnnouncement(
    view ? `${joinQuantityParts(view.primaryRow)} ${view.statusLabel ?? ''}`.trim() : errorText,
  );

  useEffect(() => {
    if (status !== null && status !== lastStatusRef.current) {
      lastStatusRef.current = status;
      haptics.playLightImpact();
    }
  }, [haptics, status]);
}
