const INVALID_NAME_PATTERN = /^\.{0,2}$|[/\\]/;

/**
 * Returns the URI of the file name inside directoryUri. Paths.join of expo-file-system would leave
 * [, ], ^ and | unescaped, which java.net.URI rejects on Android.
 */
export function resolveFileUri(directoryUri, name) {
  if (INVALID_NAME_PATTERN.test(name)) {
    throw new RangeError(`name must be a file name without a directory, received ${name}`);
  }
  return `${directoryUri.replace(/\/$/, '')}/${encodeURIComponent(name)}`;
}
