import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

/** The dev page's HTML, script and style sheet, by file name. */
export async function bundlePage(): Promise<Map<string, string>> {
  const { outputFiles } = await build({
    absWorkingDir: fileURLToPath(new URL('.', import.meta.url)),
    entryPoints: ['index.html', 'page.tsx', 'page.css'],
    loader: { '.html': 'copy', '.woff2': 'dataurl', '.woff': 'empty' },
    jsx: 'automatic',
    format: 'esm',
    bundle: true,
    minify: true,
    outdir: 'dist',
    write: false,
  });
  return new Map(outputFiles.map(({ path, text }) => [basename(path), text]));
}
