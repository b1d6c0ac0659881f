/**
 * Reads the ZIP files of writeZip by byte range. The streaming Unzip of fflate cannot: it finds the
 * end of an entry by scanning for a ZIP signature, which a document may contain, and it verifies no
 * checksum. Offsets follow sections 4.3.7, 4.3.9 and 4.3.16 of the ZIP APPNOTE.
 */
import { strFromU8, ZipPassThrough } from 'fflate';
import { readChunks, SIZE_FIELD_ID } from './zipFormat';

const LOCAL_HEADER = { signature: 0x04034b50, nameLengthOffset: 26, sizeBytes: 30 };
const SIZE_FIELD = { valueOffset: 4, sizeBytes: 8 };
const DATA_DESCRIPTOR = { crcOffset: 4, sizeBytes: 16 };
const END_RECORD = { signature: 0x06054b50, sizeBytes: 22 };

/** Returns a view of a byte range of zipFile, or null if the range is not inside the file. */
async function readView(files, zipFile, offset, length) {
  if (offset < 0 || offset + length > zipFile.sizeBytes) {
    return null;
  }
  const bytes = await files.readBytes(zipFile.uri, offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, length);
}

/**
 * Returns the { name, offset, sizeBytes } of the entry after previousEntry, or null if there is
 * none. offset is that of the entry's data.
 *
 * @param {{ uri: string, sizeBytes: number }} zipFile
 * @param {object | null} previousEntry null for the first entry.
 */
export async function readNextEntry(files, zipFile, previousEntry) {
  const headerOffset = previousEntry
    ? previousEntry.offset + previousEntry.sizeBytes + DATA_DESCRIPTOR.sizeBytes
    : 0;
  const header = await readView(files, zipFile, headerOffset, LOCAL_HEADER.sizeBytes);
  if (header?.getUint32(0, true) !== LOCAL_HEADER.signature) {
    return null;
  }
  const nameOffset = headerOffset + LOCAL_HEADER.sizeBytes;
  const nameLength = header.getUint16(LOCAL_HEADER.nameLengthOffset, true);
  const fields = await readView(files, zipFile, nameOffset, nameLength + SIZE_FIELD.sizeBytes);
  if (fields?.getUint16(nameLength, true) !== SIZE_FIELD_ID) {
    return null;
  }
  const isLatin1 = true;
  return {
    name: strFromU8(new Uint8Array(fields.buffer, fields.byteOffset, nameLength), isLatin1),
    offset: nameOffset + fields.byteLength,
    sizeBytes: fields.getUint32(nameLength + SIZE_FIELD.valueOffset, true),
  };
}

/** Returns whether zipFile ends with the record that writeZip writes last. */
export async function hasEndRecord(files, zipFile) {
  const offset = zipFile.sizeBytes - END_RECORD.sizeBytes;
  const endRecord = await readView(files, zipFile, offset, END_RECORD.sizeBytes);
  return endRecord?.getUint32(0, true) === END_RECORD.signature;
}

/** Returns whether the data of entry is complete and matches its CRC-32. */
export async function isEntryIntact(files, zipFile, entry, advanceProgress) {
  const descriptorOffset = entry.offset + entry.sizeBytes;
  const descriptor = await readView(files, zipFile, descriptorOffset, DATA_DESCRIPTOR.sizeBytes);
  if (descriptor === null) {
    return false;
  }
  const checksumStream = new ZipPassThrough(entry.name);
  checksumStream.ondata = () => {};
  await readChunks(files, zipFile.uri, entry, (bytes) => {
    checksumStream.push(bytes);
    return advanceProgress(bytes.length);
  });
  checksumStream.push(new Uint8Array(0), true);
  return checksumStream.crc === descriptor.getInt32(DATA_DESCRIPTOR.crcOffset, true);
}

/** Copies the data of entry to destinationUri, which the caller must not derive from its name. */
export async function extractEntry(files, zipFile, entry, { destinationUri, advanceProgress }) {
  const writer = await files.openWriter(destinationUri);
  try {
    await readChunks(files, zipFile.uri, entry, async (bytes) => {
      await writer.write(bytes);
      await advanceProgress?.(bytes.length);
    });
  } finally {
    await writer.close();
  }
}
