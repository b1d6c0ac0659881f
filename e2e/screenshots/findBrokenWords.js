/** Runs in the page. Returns the visible words that wrap onto a second line. */
export function findBrokenWords() {
  const walker = document.createTreeWalker(document.querySelector('#root'), NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const brokenWords = new Set();
  while (walker.nextNode()) {
    const textNode = walker.currentNode;
    const isHidden = textNode.parentElement.closest('[aria-hidden="true"], svg');
    for (const match of isHidden ? [] : textNode.data.matchAll(/\p{L}{2,}/gu)) {
      range.setStart(textNode, match.index);
      range.setEnd(textNode, match.index + match[0].length);
      if (new Set([...range.getClientRects()].map((rect) => rect.top)).size > 1) {
        brokenWords.add(match[0]);
      }
    }
  }
  return [...brokenWords];
}
