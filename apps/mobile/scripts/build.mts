// Builds the browser app into dist/, or into the folder given as the argument.

import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { appFolder, expo } from './expo.mjs';

/** Caches the app's own files and nothing else: no reply of the gateway's API passes through it. */
async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,wasm,woff2,png,ico}'],
    // By default, paths that hold node_modules are left out, and that is where Metro puts fonts and WebAssembly.
    globIgnores: [],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 10_000_000,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    // A new release waits for the tab to close. Taking over sooner would delete the open page's scanner and map.
    skipWaiting: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

/** Writes the `.br` and `.gz` siblings that the gateway serves in a file's place. */
async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

const folder = resolve(appFolder, process.argv[2] ?? 'dist');

// Expo empties the folder first, whatever it holds.
const present = await readdir(folder).catch((): string[] => []);
if (present.length > 0 && !present.includes('_expo')) {
  throw new Error(`${folder} holds something other than a build. Name an empty folder.`);
}

console.log('Building the browser app…');
await expo(['export', '--platform', 'web', '--output-dir', folder]);
await writeServiceWorker(folder);
const names = await readdir(folder, { recursive: true });
await Promise.all(
  names.filter((name) => /\.(js|css|wasm)$/.test(name)).map((name) => compress(join(folder, name))),
);
console.log(`Built ${folder}`);
