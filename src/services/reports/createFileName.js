const RESERVED_CHARACTERS = /[\u0000-\u001f\u007f<>:"/\\|?*%#]/g;
// At up to 4 bytes per character, this stays under the 255-byte limit of a file name.
const MAX_TITLE_LENGTH = 56;

function formatLocalDate(date) {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

/** Returns a name such as "Voltage drop - Roof A - 2027-01-09.pdf" that is valid on any system. */
export function createFileName(titleParts, date, extension) {
  const title = titleParts
    .map((part) => (part ?? '').replace(RESERVED_CHARACTERS, ' ').replace(/\.{2,}/g, '.'))
    .map((part) =>
      part
        .replace(/\s+/g, ' ')
        .replace(/^[. ]+/, '')
        .trim(),
    )
    .filter(Boolean)
    .join(' - ');
  const truncatedTitle = [...title]
    .slice(0, MAX_TITLE_LENGTH)
    .join('')
    .replace(/[- ]+$/, '');
  return `${truncatedTitle || 'Kilopeak'} - ${formatLocalDate(date)}.${extension}`;
}
