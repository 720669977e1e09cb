import { buildSync } from 'esbuild';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PAGE_DIRECTORY = path.join(__dirname, '../adapters/documents/page');
const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));
/** The directories that pdf.js expects an app to serve beside it. */
const RESOURCE_DIRECTORIES = ['cmaps', 'standard_fonts', 'wasm'];
const RESOURCE_FILE_PATTERN = /\.(bcmap|pfb|ttf|wasm)$/;

function bundleScript(): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(PAGE_DIRECTORY, 'main.ts')],
    bundle: true,
    minify: true,
    format: 'esm',
    target: ['safari16.4', 'chrome110'],
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}

function embedResources(directoryName: string): string[] {
  const directory = path.join(PDFJS_DIRECTORY, directoryName);
  return readdirSync(directory)
    .filter((name) => RESOURCE_FILE_PATTERN.test(name))
    .map((name) => {
      const base64 = readFileSync(path.join(directory, name), 'base64');
      return `<script type="application/octet-stream" id="${name}">${base64}</script>`;
    });
}

/** Returns the self-contained HTML page that shows PDFs and text. Its policy allows no request. */
export function buildDocumentPage(): string {
  const script = bundleScript();
  const scriptHash = createHash('sha256').update(script).digest('base64');
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}' 'wasm-unsafe-eval'`,
    "style-src 'unsafe-inline'",
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');

  return [
    '<!doctype html><html><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5">',
    `<style>${readFileSync(path.join(PAGE_DIRECTORY, 'page.css'), 'utf8')}</style>`,
    ...RESOURCE_DIRECTORIES.flatMap(embedResources),
    `<script type="module">${script}</script>`,
    '</head><body></body></html>',
  ].join('\n');
}
