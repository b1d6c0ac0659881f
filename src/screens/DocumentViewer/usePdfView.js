import { useEffect, useState } from 'react';
import { useServices } from '../../components/providers/ServicesProvider';
import { useTheme } from '../../components/theme/useTheme';
import { createPdfSession } from '../../services/documents/pdf/createPdfSession';
import { FIT_ZOOM } from '../../services/documents/zoom';

/**
 * Opens userDocument in a PDF session and keeps query highlighted in it.
 *
 * @returns {{ session: object, view: object }} view is { pageCount, pageNumber, zoom, matches }.
 *   pageCount is null until the pages are shown; matches is { current, total }, or null while the
 *   page is searching.
 */
export function usePdfView(userDocument, { initialPageNumber, query, onError }) {
  const { files } = useServices();
  const backgroundColor = useTheme().colors.surfaceVariant;
  const [view, setView] = useState({
    pageCount: null,
    pageNumber: initialPageNumber,
    zoom: FIT_ZOOM,
    matches: null,
  });
  const [session] = useState(() =>
    createPdfSession(files, userDocument, {
      onViewChange: (changes) => setView((current) => ({ ...current, ...changes })),
      onFailure: onError,
    }),
  );
  const isShown = view.pageCount !== null;

  useEffect(() => {
    async function showDocument() {
      const { pageCount } = await session.openDocument();
      await session.showDocument(initialPageNumber);
      setView((current) => ({ ...current, pageCount }));
    }
    showDocument().catch(onError);
  }, [initialPageNumber, onError, session]);

  useEffect(() => {
    if (isShown) {
      session.setBackgroundColor(backgroundColor);
    }
  }, [backgroundColor, isShown, session]);

  useEffect(() => {
    if (isShown) {
      session.highlightQuery(query);
    }
  }, [isShown, query, session]);

  return { session, view };
}
