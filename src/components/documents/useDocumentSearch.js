import { useEffect, useState } from 'react';
import { searchDocuments } from '../../services/documents/search/searchDocuments';
import { useRecords, useServices } from '../providers/ServicesProvider';

const DEBOUNCE_MS = 120;
const NO_RESPONSE = { queryJson: null, results: [], unreadableCount: 0 };

/**
 * Searches the library once typing pauses; until then the previous results remain. See
 * searchDocuments for the query and the results.
 *
 * @returns {{ results: object[], unreadableCount: number, isSearching: boolean }}
 */
export function useDocumentSearch({ text = '', labelText = '', modelNames = [] }, resultLimit) {
  const { files } = useServices();
  const records = useRecords('documents');
  const [response, setResponse] = useState(NO_RESPONSE);
  const queryJson = JSON.stringify({ text: text.trim(), labelText, modelNames });
  const isActive = records.length > 0 && Boolean(text.trim() || labelText || modelNames.length);

  if (!isActive && response !== NO_RESPONSE) {
    setResponse(NO_RESPONSE);
  }

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const timer = setTimeout(async () => {
      const query = JSON.parse(queryJson);
      const outcome = await searchDocuments(files, records, query, { resultLimit, signal });
      if (!signal.aborted) {
        setResponse({ queryJson, ...outcome });
      }
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [files, isActive, queryJson, records, resultLimit]);

  const { results, unreadableCount } = response;
  return { results, unreadableCount, isSearching: isActive && response.queryJson !== queryJson };
}
