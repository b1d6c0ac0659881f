import { Zip, ZipPassThrough } from 'fflate';
import { readChunks, SIZE_FIELD_ID } from './zipFormat';

function createEntryStream({ name, sizeBytes }) {
  const sizeField = new Uint8Array(4);
  new DataView(sizeField.buffer).setUint32(0, sizeBytes, true);
  const stream = new ZipPassThrough(name);
  stream.extra = { [SIZE_FIELD_ID]: sizeField };
  return stream;
}

/**
 * Streams files into a ZIP at zipUri. It does not compress: PDFs and images already are.
 *
 * @param {{ name: string, uri: string, sizeBytes: number }[]} entries
 * @param {(byteCount: number) => Promise<void>} advanceProgress Awaited after each chunk.
 */
export async function writeZip(files, zipUri, entries, advanceProgress) {
  const outputChunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    outputChunks.push(chunk);
  });
  const writer = await files.openWriter(zipUri);

  async function flushOutput() {
    for (const chunk of outputChunks.splice(0).filter(({ length }) => length > 0)) {
      await writer.write(chunk);
    }
  }

  try {
    for (const entry of entries) {
      const stream = createEntryStream(entry);
      zip.add(stream);
      const range = { offset: 0, sizeBytes: entry.sizeBytes };
      await readChunks(files, entry.uri, range, async (bytes) => {
        stream.push(bytes);
        await flushOutput();
        await advanceProgress(bytes.length);
      });
      stream.push(new Uint8Array(0), true);
    }
    zip.end();
    await flushOutput();
  } finally {
    await writer.close();
  }
}
