// Cuts Lucide's font down to the icons in assets/glyphs/code-points.json, and any that are named as arguments.

import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import { appFolder } from './expo.mjs';

const lucide = (path: string): string => createRequire(import.meta.url).resolve(`lucide-static/${path}`);
const own = (name: string): string => join(appFolder, 'assets/glyphs', name);

const readCodePoints = async (path: string): Promise<Record<string, number>> =>
  JSON.parse(await readFile(path, 'utf8')) as Record<string, number>;

const offered = await readCodePoints(lucide('font/codepoints.json'));
const names = [...Object.keys(await readCodePoints(own('code-points.json'))), ...process.argv.slice(2)];
const codePoints = Object.fromEntries(
  names.sort().map((name) => {
    if (offered[name] === undefined) throw new Error(`Lucide has no icon named "${name}".`);
    return [name, offered[name]];
  }),
);

const font = await readFile(lucide('font/lucide.ttf'));
const characters = String.fromCodePoint(...Object.values(codePoints));
// HarfBuzz cannot read the font's ligatures, which spell each icon's name.
const plain = { dropTables: ['GSUB'] };
await writeFile(own('lucide.ttf'), await subsetFont(font, characters, { ...plain, targetFormat: 'sfnt' }));
await writeFile(own('lucide.woff2'), await subsetFont(font, characters, { ...plain, targetFormat: 'woff2' }));
await writeFile(own('code-points.json'), `${JSON.stringify(codePoints, null, 2)}\n`);
await copyFile(lucide('LICENSE'), own('LICENSE'));
