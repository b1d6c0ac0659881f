import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the absolute path of a path that is relative to the repository root. */
export function resolveProjectPath(...pathSegments) {
  return path.resolve(__dirname, '..', ...pathSegments);
}

export function readProjectFile(relativePath) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Writes content to relativePath and creates its parent directories. */
export function writeProjectFile(relativePath, content) {
  const filePath = resolveProjectPath(relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}
