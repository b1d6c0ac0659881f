import { getSegmentFileName, PAGES_PER_SEGMENT } from '../documentFiles';

const SNIPPET_LENGTH_BEFORE = 24;
const SNIPPET_LENGTH_AFTER = 44;
/** Matches the rest of a heading up to the dots that lead to its page number. */
const DOT_LEADER_PATTERN = /^.{0,80}(\. ?){5}/;

/** Returns the match with its context, which is cut at word boundaries. */
function createSnippet(pageText, { start, end }) {
  const before = pageText.slice(Math.max(0, start - SNIPPET_LENGTH_BEFORE), start);
  const after = pageText.slice(end, end + SNIPPET_LENGTH_AFTER);
  return {
    before: before.length < start ? `…${before.replace(/^\S* /, '')}` : before,
    match: pageText.slice(start, end),
    after: end + after.length < pageText.length ? `${after.replace(/ \S*$/, '')}…` : after,
  };
}

function matchPageText(pageText, matchers) {
  const ranges = [];
  for (const findMatch of matchers) {
    const range = findMatch(pageText);
    if (range === null) {
      return null;
    }
    ranges.push(range);
  }
  return {
    isContentsEntry: DOT_LEADER_PATTERN.test(pageText.slice(ranges[0].end)),
    snippet: createSnippet(pageText, ranges[0]),
    matchedText: ranges.map(({ start, end }) => pageText.slice(start, end)).join(' '),
  };
}

/**
 * Returns { pageNumber, snippet, matchedText } for the first of pages in which all matchers match,
 * or null. An entry in a table of contents is returned only if no other page matches. One text
 * segment is in memory at a time.
 */
export async function findPageMatch(files, { userDocument, pages, matchers }, yieldIfDue) {
  let segment = { index: null, text: '' };
  let contentsMatch = null;
  for (const { pageIndex, textStart, textEnd } of pages) {
    const segmentIndex = Math.floor(pageIndex / PAGES_PER_SEGMENT);
    if (segment.index !== segmentIndex) {
      await yieldIfDue();
      const uri = files.getStoredUri(getSegmentFileName(userDocument, segmentIndex));
      segment = { index: segmentIndex, text: await files.readText(uri) };
    }
    const match = matchPageText(segment.text.slice(textStart, textEnd), matchers);
    if (match !== null) {
      const { isContentsEntry, snippet, matchedText } = match;
      const pageMatch = { pageNumber: pageIndex + 1, snippet, matchedText };
      if (!isContentsEntry) {
        return pageMatch;
      }
      contentsMatch ??= pageMatch;
    }
  }
  return contentsMatch;
}
