import { useEffect, useState } from 'react';
import { useServices } from '../providers/ServicesProvider';

const PAGE_ASSET = require('../../services/documents/generated/pdfViewer.html');

/** Loads the PDF page and connects it to session, which it closes when it unmounts. */
export function PdfWebView({ session, style }) {
  const { files, WebView } = useServices();
  const { attachWebView, receiveMessage, failSession, closeSession } = session;
  const [sourceUri, setSourceUri] = useState(null);

  useEffect(() => {
    files.getAssetUri(PAGE_ASSET).then(setSourceUri, failSession);
    return closeSession;
  }, [files, failSession, closeSession]);

  return sourceUri === null ? null : (
    <WebView
      ref={attachWebView}
      sourceUri={sourceUri}
      onMessage={receiveMessage}
      onError={failSession}
      style={style}
    />
  );
}
