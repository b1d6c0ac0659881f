/** Bundles pdf-viewer/ and pdf.js into one HTML asset that needs no other file and no network. */
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { resolveProjectPath, writeProjectFile } from '../projectFiles';

const OUTPUT_PATH = 'src/services/documents/generated/pdfViewer.html';
const BROWSER_TARGETS = ['chrome103', 'safari16.4'];
const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));
const FONT_FILE_PATTERN = /^Foxit(Symbol|Dingbats)\.pfb$/;
/** PDF predefines no UTF-8 or UTF-32 character map. */
const CMAP_FILE_PATTERN = /^(?!.*UTF(8|32)).*\.bcmap$/;
const LICENSE_PATHS = ['LICENSE', 'cmaps/LICENSE', 'standard_fonts/LICENSE_FOXIT'];

async function bundleFile(entryPath) {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: BROWSER_TARGETS,
    // The style sheet of pdf.js refers to the icons of its annotation editor, which is disabled.
    loader: { '.svg': 'empty', '.gif': 'empty' },
    // pdf.js reads import.meta only under Node.
    logOverride: { 'empty-import-meta': 'silent' },
  });
  return outputFiles[0].text;
}

function createContentSecurityPolicy(script) {
  const scriptHash = createHash('sha256').update(script).digest('base64');
  return [
    "default-src 'none'",
    // The JPEG 2000 decoder of pdf.js is WebAssembly.
    `script-src 'sha256-${scriptHash}' 'wasm-unsafe-eval'`,
    'worker-src blob:',
    "style-src 'unsafe-inline'",
    'img-src blob: data:',
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

/** Returns one base64 element per matching file of pdf.js, with the file name as its id. */
function createDataElements(directoryName, filePattern) {
  const directory = path.join(PDFJS_DIRECTORY, directoryName);
  return readdirSync(directory)
    .filter((fileName) => filePattern.test(fileName))
    .map((fileName) => {
      const base64 = readFileSync(path.join(directory, fileName), 'base64');
      return `<script type="text/plain" id="${fileName}">${base64}</script>`;
    })
    .join('\n');
}

export async function buildData() {
  const [script, workerScript, styles] = await Promise.all([
    bundleFile(resolveProjectPath('pdf-viewer/main.js')),
    bundleFile(require.resolve('pdfjs-dist/legacy/build/pdf.worker.mjs')),
    bundleFile(resolveProjectPath('pdf-viewer/styles.css')),
  ]);
  const licenses = LICENSE_PATHS.map((name) =>
    readFileSync(path.join(PDFJS_DIRECTORY, name), 'utf8'),
  );
  const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${createContentSecurityPolicy(script)}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<style>${styles}</style>
</head>
<body>
<div id="viewer-container"><div class="pdfViewer"></div></div>
${createDataElements('standard_fonts', FONT_FILE_PATTERN)}
${createDataElements('cmaps', CMAP_FILE_PATTERN)}
<script type="text/plain" id="licenses">${licenses.join('\n')}</script>
<script type="text/plain" id="worker-source">${workerScript}</script>
<script>${script}</script>
</body>
</html>
`;
  writeProjectFile(OUTPUT_PATH, html);
}
