import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isPdfDocument } from '../../services/documents/documentSchema';
import {
  createImagePageSource,
  extractDocumentText,
} from '../../services/documents/extractDocumentText';
import { createPdfSession } from '../../services/documents/pdf/createPdfSession';
import { useServices, useStores } from '../providers/ServicesProvider';
import { PdfWebView } from './PdfWebView';

/**
 * Extracts the text of one document while it is mounted. It shows nothing.
 *
 * @param {(userDocument: object) => void} props.onFailure Receives the record that failed.
 * @param {(userDocument: object) => void} props.onStall Called if the outcome cannot be stored.
 */
export function ExtractionJob({ userDocument, onFailure, onStall }) {
  const services = useServices();
  const stores = useStores();
  const isPdf = isPdfDocument(userDocument);
  const [pageSource] = useState(() =>
    isPdf
      ? createPdfSession(services.files, userDocument)
      : createImagePageSource(services, userDocument),
  );

  const runExtraction = useEffectEvent((signal) => {
    extractDocumentText({ services, stores }, { userDocument, pageSource, signal }).then(
      (record) => (record?.ocrState === 'failed' ? onFailure(record) : undefined),
      () => onStall(userDocument),
    );
  });

  useEffect(() => {
    const controller = new AbortController();
    runExtraction(controller.signal);
    return () => controller.abort();
  }, []);

  // iOS runs a WebView only while it is attached to a window, so it lies behind the screens.
  return isPdf ? (
    <View aria-hidden collapsable={false} style={styles.hidden}>
      <PdfWebView session={pageSource} style={StyleSheet.absoluteFill} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', pointerEvents: 'none' },
});
