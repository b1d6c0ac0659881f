import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { PdfWebView } from '../../components/documents/PdfWebView';
import { useI18n } from '../../components/providers/ServicesProvider';
import { ScreenFrame } from '../../components/Screen';
import { MIN_PDF_ZOOM } from '../../services/documents/zoom';
import { FindPanel } from './FindPanel';
import { PageNumberPanel } from './PageNumberPanel';
import { usePdfView } from './usePdfView';
import { ViewerSurface } from './ViewerSurface';
import { ZoomToolbar } from './ZoomToolbar';

export function PdfViewer({
  userDocument,
  initialPageNumber,
  initialQuery,
  menuAction,
  notice,
  onError,
}) {
  const { t } = useI18n();
  const [query, setQuery] = useState(initialQuery);
  const [panelName, setPanelName] = useState(initialQuery ? 'find' : null);
  const { session, view } = usePdfView(userDocument, {
    initialPageNumber,
    query: panelName === 'find' ? query.trim() : '',
    onError,
  });
  const { pageCount, pageNumber, zoom, matches } = view;
  const isLoading = pageCount === null;

  function togglePanel(name) {
    setPanelName(panelName === name ? null : name);
  }

  function showPage(selectedPageNumber) {
    session.showPage(selectedPageNumber);
    setPanelName(null);
  }

  const panelsByName = {
    find: (
      <FindPanel
        query={query}
        matches={matches}
        onQueryChange={setQuery}
        onShowMatch={session.showMatch}
      />
    ),
    pageNumber: <PageNumberPanel pageCount={pageCount} onSubmit={showPage} />,
  };
  const findAction = {
    icon: panelName === 'find' ? 'close' : 'magnify',
    label: t('documents.viewer.toggleFind'),
    'aria-expanded': panelName === 'find',
    onPress: () => togglePanel('find'),
  };
  return (
    <ScreenFrame
      title={userDocument.title}
      actions={[findAction, menuAction]}
      pinned={panelsByName[panelName] ?? notice}
      footer={
        <ZoomToolbar
          zoom={zoom}
          minZoom={MIN_PDF_ZOOM}
          isDisabled={isLoading}
          onZoomChange={session.setZoom}
        >
          {isLoading ? null : (
            <Button
              variant="secondary"
              isCompact
              label={`${pageNumber} / ${pageCount}`}
              icon="book-open-page-variant-outline"
              aria-label={t('documents.viewer.pagePosition', { pageNumber, pageCount })}
              aria-expanded={panelName === 'pageNumber'}
              accessibilityHint={t('documents.viewer.goToPage')}
              onPress={() => togglePanel('pageNumber')}
            />
          )}
        </ZoomToolbar>
      }
    >
      <ViewerSurface isLoading={isLoading}>
        <PdfWebView session={session} style={StyleSheet.absoluteFill} />
      </ViewerSurface>
    </ScreenFrame>
  );
}
