import Papa from 'papaparse';
import { createIndexBuilder, getEntryCount } from '../../catalog/catalogIndex';
import { CEC_MODULE_COLUMNS, convertCecModuleRow } from '../../catalog/cecModules';
import { getSearchKey } from '../../catalog/searchKey';
import { AppError } from '../../errors/AppError';
import { parseDecimal } from '../../i18n/parseDecimal';
import { createTimeSlicer } from '../../scheduling/createTimeSlicer';
import { throwIfAborted } from '../../scheduling/throwIfAborted';
import { findSpecConflicts } from '../specRules';

const CHUNK_LENGTH = 8192;
const MAX_PREAMBLE_LENGTH = 8192;
const TEXT_COLUMNS = ['Name', 'Manufacturer'];
const COLUMNS = [...CEC_MODULE_COLUMNS, 'Manufacturer', 'Length', 'Width'];
const HEADER_PATTERN = /\b[iv][_ ](sc|oc|mp)[_ ]ref/i;
const INVERTER_HEADER_PATTERN = /\bPaco\b/i;
/** The Name cells of the unit line and the variable line below the header. */
const SUBHEADER_NAMES = ['units', '[0]'];

/** Locates the header, which title rows can precede, and the index of each column. */
function parseHeader(text) {
  const preamble = text.slice(0, MAX_PREAMBLE_LENGTH);
  const headerLine = preamble.split(/[\r\n]/).find((line) => HEADER_PATTERN.test(line));
  if (!headerLine) {
    throw INVERTER_HEADER_PATTERN.test(preamble)
      ? new AppError('equipment.errors.inverterList', 'The header has the inverter column Paco')
      : new AppError('equipment.errors.unsupportedFile', 'No CEC module header was found');
  }

  const { data, meta } = Papa.parse(headerLine);
  const names = data[0].map(getSearchKey);
  const columns = COLUMNS.map((name) => ({ name, index: names.indexOf(getSearchKey(name)) }));
  const missingNames = CEC_MODULE_COLUMNS.filter((name) => !names.includes(getSearchKey(name)));
  if (missingNames.length > 0) {
    throw new AppError('equipment.errors.missingColumns', `Missing columns: ${missingNames}`, {
      values: { columns: missingNames.join(', ') },
    });
  }
  return {
    columns,
    delimiter: meta.delimiter,
    bodyOffset: text.indexOf(headerLine) + headerLine.length,
  };
}

/** A spreadsheet in most European locales saves numbers with a decimal comma. */
function normalizeNumberCell(cell) {
  return Number.isNaN(Number(cell)) ? String(parseDecimal(cell) ?? '') : cell;
}

function createRow(cells, columns) {
  const row = {};
  for (const { name, index } of columns) {
    const cell = (cells[index] ?? '').trim();
    row[name] = TEXT_COLUMNS.includes(name) ? cell.replace(/\s+/g, ' ') : normalizeNumberCell(cell);
  }
  return row;
}

/**
 * Calls onChunk(rows, progress) for each run of whole lines and yields to the event loop in between.
 * Papa's own chunkSize option copies the remaining text per chunk, which is quadratic on Hermes.
 */
async function parseInChunks(text, delimiter, onChunk) {
  const yieldIfDue = createTimeSlicer();
  let start = 0;
  while (start < text.length) {
    const lineEnd = text.indexOf('\n', start + CHUNK_LENGTH);
    const end = lineEnd === -1 ? text.length : lineEnd + 1;
    const { data } = Papa.parse(text.slice(start, end), {
      delimiter,
      newline: '\n',
      skipEmptyLines: 'greedy',
    });
    onChunk(data, end / text.length);
    await yieldIfDue();
    start = end;
  }
}

/**
 * Builds a catalog index from the CEC module list in the CSV layout of SAM and pvlib. A row whose
 * ratings are missing or contradict each other is skipped and counted.
 *
 * @param {{ source: object, onProgress?: (fraction: number) => void, signal?: AbortSignal }} options
 * @returns {Promise<{ index: object, skippedRowCount: number }>}
 */
export async function parseCecModuleList(text, { source, onProgress, signal }) {
  const { columns, delimiter, bodyOffset } = parseHeader(text);
  const builder = createIndexBuilder();
  let skippedRowCount = 0;

  const body = text.slice(bodyOffset).replace(/\r\n?/g, '\n');
  await parseInChunks(body, delimiter, (cellRows, progress) => {
    throwIfAborted(signal);
    const rows = cellRows
      .map((cells) => createRow(cells, columns))
      .filter((row) => !SUBHEADER_NAMES.includes(row.Name.toLowerCase()));
    const entries = rows
      .map((row) => convertCecModuleRow(row, source))
      .filter((entry) => entry !== null && findSpecConflicts(entry.specs).length === 0);
    builder.addEntries(entries);
    skippedRowCount += rows.length - entries.length;
    onProgress?.(progress);
  });

  const index = builder.getIndex();
  if (getEntryCount(index) === 0) {
    throw new AppError('equipment.errors.noModules', `All ${skippedRowCount} rows were skipped`);
  }
  return { index, skippedRowCount };
}
