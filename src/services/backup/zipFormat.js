/** Bounds the memory of a backup or restore, and the time between two yields to the event loop. */
export const CHUNK_SIZE_BYTES = 256 * 1024;

/**
 * A streamed ZIP has no sizes in its local headers. Each entry therefore carries its size in a
 * private extra field with this id, as a 32-bit little-endian integer. ZIP tools ignore the field.
 */
export const SIZE_FIELD_ID = 0x706b;

/** Calls handleChunk(bytes) for each chunk of the range { offset, sizeBytes } of a file. */
export async function readChunks(files, uri, { offset, sizeBytes }, handleChunk) {
  for (let position = 0; position < sizeBytes; position += CHUNK_SIZE_BYTES) {
    const length = Math.min(CHUNK_SIZE_BYTES, sizeBytes - position);
    const bytes = await files.readBytes(uri, offset + position, length);
    if (bytes.length !== length) {
      throw new Error(`Expected ${length} bytes from ${uri}, received ${bytes.length}`);
    }
    await handleChunk(bytes);
  }
}
