import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { palettes } from '@emt/mobile/src/design/tokens';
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

/** Lays a PDF's pages side by side. */
export async function savePages(name: string, pdf: Buffer): Promise<void> {
  const document = await (await PDFiumLibrary.init()).loadDocument(pdf);
  const pages: Buffer[] = [];
  for (const page of document.pages()) {
    const { data, width, height } = await page.render({ scale: 1.5 });
    const margin = { top: 12, bottom: 12, left: 12, right: 12, background: palettes.light.edge };
    pages.push(
      await sharp(data, { raw: { width, height, channels: 4 } })
        .extend(margin)
        .png()
        .toBuffer(),
    );
  }
  await write(name, sharp(pages, { join: { across: pages.length } }));
}
