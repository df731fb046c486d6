import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp, { type Sharp } from 'sharp';
import { rootFolder } from '../run/child';

const folder = join(rootFolder, 'docs/screenshots');

async function write(name: string, picture: Sharp): Promise<void> {
  await mkdir(folder, { recursive: true });
  const { size } = await picture.png({ palette: true, dither: 0.5 }).toFile(join(folder, `${name}.png`));
  console.log(`docs/screenshots/${name}.png  ${Math.round(size / 1000)} kB`);
}

export const saveScreenshot = (name: string, png: Buffer): Promise<void> => write(name, sharp(png));

export async function saveFirstPage(name: string, pdf: Buffer): Promise<void> {
  const document = await (await PDFiumLibrary.init()).loadDocument(pdf);
  const { data, width, height } = await document.getPage(0).render({ scale: 1.5 });
  await write(name, sharp(data, { raw: { width, height, channels: 4 } }));
}
