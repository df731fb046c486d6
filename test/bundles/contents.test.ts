import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { expo } from '../../apps/mobile/scripts/expo.mjs';

const platforms = ['android', 'ios', 'web'] as const;

/** Each platform's source files, by their paths from the repository's root. */
const sources = {} as Record<(typeof platforms)[number], Map<string, string>>;
let folder: string;

async function readSourceMaps(platform: string) {
  const scripts = join(folder, '_expo/static/js', platform);
  const files = new Map<string, string>();
  for (const name of (await readdir(scripts)).filter((each) => each.endsWith('.map'))) {
    const map = JSON.parse(await readFile(join(scripts, name), 'utf8'));
    map.sources.forEach((path: string, index: number) =>
      files.set(path.replaceAll('\\', '/').replace(/^\//, ''), map.sourcesContent[index]),
    );
  }
  return files;
}

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'emt-bundles-'));
  // Hermes's compiler is published for Linux on x64 only.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  await expo(['export', '--platform', 'all', '--source-maps', '--output-dir', folder, ...bytecode]);
  for (const platform of platforms) sources[platform] = await readSourceMaps(platform);
});

afterAll(() => rm(folder, { recursive: true, force: true }));

const pathsIn = (platform) => [...sources[platform].keys()];
const ownPathsIn = (platform) => pathsIn(platform).filter((path) => !path.includes('node_modules/'));
const matching = (paths: string[], pattern: RegExp) => paths.filter((path) => pattern.test(path));

test.each(platforms)(
  'the %s bundle holds the app and its engine, and no tooling or gateway code',
  (platform) => {
    const paths = ownPathsIn(platform);
    expect(paths).toEqual(
      expect.arrayContaining(['apps/mobile/src/app.tsx', 'packages/client/src/client.ts']),
    );
    expect(matching(paths, /(^|\/)(dev|test|bench)\/|\.test\.|^apps\/gateway\//)).toEqual([]);
  },
);

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  test('starts from the phone’s entry and holds no browser adapter', () => {
    expect(pathsIn(platform)).toContain('apps/mobile/src/entry.native.tsx');
    expect(matching(pathsIn(platform), /platform\/browser\/|\/(leaflet|zxing-wasm)\//)).toEqual([]);
  });

  // Node and Chromium have these, so no other test would notice.
  test('calls nothing that Hermes lacks', () => {
    const lacking =
      /\.toSorted\(|\bIntl\.(DisplayNames|DurationFormat|ListFormat|Locale|RelativeTimeFormat|Segmenter)\(/;
    expect(ownPathsIn(platform).filter((path) => lacking.test(sources[platform].get(path)))).toEqual([]);
  });
});

describe('the browser bundle', () => {
  test('starts from the browser’s entry and holds no native adapter', () => {
    expect(pathsIn('web')).toContain('apps/mobile/src/entry.web.tsx');
    expect(matching(pathsIn('web'), /platform\/native\//)).toEqual([]);
  });

  test('needs under 700 kB of gzipped JavaScript for its first screen, with no map or QR decoder', async () => {
    const page = await readFile(join(folder, 'index.html'), 'utf8');
    const scripts = join(folder, '_expo/static/js/web');
    const first = (await readdir(scripts)).filter(
      (name) => page.includes(name) || /^worker.*\.js$/.test(name),
    );
    let gzippedBytes = 0;
    for (const name of first) {
      gzippedBytes += gzipSync(await readFile(join(scripts, name))).length;
      const map = await readFile(join(scripts, `${name}.map`), 'utf8');
      expect(matching(JSON.parse(map).sources, /\/(leaflet|zxing-wasm)\/.*\.js$/)).toEqual([]);
    }
    expect(gzippedBytes).toBeGreaterThan(100_000);
    expect(gzippedBytes).toBeLessThan(700_000);
  });
});
