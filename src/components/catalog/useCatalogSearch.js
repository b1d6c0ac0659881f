import { startTransition, useMemo, useState } from 'react';
import { createStore } from 'zustand';
import { searchLabel } from '../../services/catalog/labelSearch';
import { getFirstMatch } from '../../services/catalog/searchResult';
import { searchCatalog } from '../../services/catalog/typedSearch';

/** The first page is short, so that the documents below it are within reach. */
const FIRST_PAGE_SIZE = 8;
const PAGE_GROWTH_FACTOR = 5;

function createRequest(text, imageUri, kind) {
  return { text, imageUri, isScan: imageUri !== null, kind, limit: FIRST_PAGE_SIZE };
}

function runRequest(indexes, request) {
  const { text, isScan, kind, limit } = request;
  if (!isScan && text.trim() === '') {
    return null;
  }
  const searchText = isScan ? searchLabel : searchCatalog;
  const result = searchText(indexes, text, { kind, limit });
  const mayBeFiltered = kind !== null && getFirstMatch(result) === null;
  const otherKindMatch = mayBeFiltered ? getFirstMatch(searchText(indexes, text)) : null;
  return { ...result, otherKindMatch, request };
}

/**
 * Holds a typed query or a scanned label, and searches indexes for it.
 *
 * request is { text, imageUri, isScan, kind }. A scan or an empty query resets its kind to
 * options.kind. result is null while nothing is typed. It adds to the search result its request and
 * otherKindMatch: a match that the kind excludes, or null. Text inputs read textStore, so that a
 * keystroke renders only the input at once and the results in a transition.
 */
export function useCatalogSearch(indexes, { kind: defaultKind = null, initialQuery = '' }) {
  const [textStore] = useState(() => createStore(() => ({ text: initialQuery })));
  const [request, setRequest] = useState(() => createRequest(initialQuery, null, defaultKind));
  const result = useMemo(() => runRequest(indexes, request), [indexes, request]);

  const actions = useMemo(() => {
    function changeText(text, getRequest) {
      textStore.setState({ text });
      startTransition(() => setRequest(getRequest));
    }
    return {
      setQuery: (text) =>
        changeText(text, ({ kind }) => createRequest(text, null, text === '' ? defaultKind : kind)),
      setScan({ text, imageUri }) {
        textStore.setState({ text });
        setRequest(createRequest(text, imageUri, defaultKind));
      },
      setScanText: (text) => changeText(text, (current) => ({ ...current, text })),
      setKind: (kind) => setRequest((current) => ({ ...current, kind })),
      showMore: () =>
        setRequest((current) => ({ ...current, limit: current.limit * PAGE_GROWTH_FACTOR })),
    };
  }, [defaultKind, textStore]);

  return { textStore, request, result, ...actions };
}
