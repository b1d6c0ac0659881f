import { strFromU8, strToU8 } from 'fflate';

const IS_LATIN1 = true;
const CATALOG_ID = 1;
const PAGE_TREE_ID = 2;
const FIRST_PAGE_ID = 3;
const FONT_NAMES = ['Helvetica', 'Helvetica-Bold'];
/** A standard security handler whose user password is not the empty one. */
const ENCRYPTION_ENTRIES = `/ID [<01> <01>] /Encrypt <</Filter/Standard /V 1 /R 2 /P -4 /O <${'ab'.repeat(32)}> /U <${'cd'.repeat(32)}>>>`;

function createStandardFont(name) {
  return `<</Type/Font/Subtype/Type1/BaseFont/${name}/Encoding/WinAnsiEncoding>>`;
}

function createPageContent(pageText) {
  const operators = pageText
    .split('\n')
    .filter(Boolean)
    .map((line, index) => {
      const font = index === 0 ? '/Helvetica-Bold 26' : '/Helvetica 15';
      const y = index === 0 ? 750 : 728 - 24 * index;
      return `BT ${font} Tf 56 ${y} Td (${line.replace(/[\\()]/g, '\\$&')}) Tj ET`;
    });
  return ['0.07 0.11 0.17 rg 56 734 483 1.5 re f', ...operators].join('\n');
}

function createObjects(pageTexts, font) {
  const fonts = FONT_NAMES.map((name) => `/${name} ${font ?? createStandardFont(name)}`).join(' ');
  const pageIds = pageTexts.map((_, pageIndex) => FIRST_PAGE_ID + 2 * pageIndex);
  const pageObjects = pageTexts.flatMap((pageText, pageIndex) => {
    const content = createPageContent(pageText);
    return [
      `<</Type/Page /Parent ${PAGE_TREE_ID} 0 R /Contents ${pageIds[pageIndex] + 1} 0 R>>`,
      `<</Length ${content.length}>>\nstream\n${content}\nendstream`,
    ];
  });
  const kids = pageIds.map((id) => `${id} 0 R`).join(' ');
  return [
    `<</Type/Catalog /Pages ${PAGE_TREE_ID} 0 R>>`,
    `<</Type/Pages /Count ${pageIds.length} /Kids [${kids}] /MediaBox [0 0 595 842] /Resources <</Font <<${fonts}>>>>>>`,
    ...pageObjects,
  ];
}

/**
 * Returns an A4 PDF with one page per Latin-1 text. The first line of a text is its heading.
 *
 * @param {string} [options.font] A PDF font dictionary that replaces Helvetica.
 */
export function createSamplePdf(pageTexts, { isEncrypted = false, font = null } = {}) {
  const objects = createObjects(pageTexts, font);
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const encryption = isEncrypted ? ENCRYPTION_ENTRIES : '';
  const trailer = `trailer\n<</Size ${objects.length + 1} /Root ${CATALOG_ID} 0 R ${encryption} >>`;
  return strToU8(
    `${body}${crossReferences}${trailer}\nstartxref\n${body.length}\n%%EOF\n`,
    IS_LATIN1,
  );
}

/** Returns the arguments of createSamplePdf that gave bytes. It reads no other PDF. */
export function parseSamplePdf(bytes) {
  const source = strFromU8(bytes, IS_LATIN1);
  const pageTexts = [...source.matchAll(/\nstream\n([^]*?)\nendstream/g)].map(([, content]) =>
    [...content.matchAll(/Td \((.*)\) Tj/g)]
      .map(([, line]) => line.replace(/\\(.)/g, '$1'))
      .join('\n'),
  );
  return { pageTexts, isEncrypted: source.includes('/Encrypt') };
}
