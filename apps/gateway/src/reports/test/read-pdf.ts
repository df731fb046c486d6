import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { PDFiumLibrary, type PDFiumPage } from '@hyzyla/pdfium';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const pdfium = await PDFiumLibrary.init();

// Left to itself, the decoder would fetch this file from a CDN.
const decoder = readFileSync(createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(decoder).buffer } });

async function eachPage<Result>(pdf: Buffer, read: (page: PDFiumPage) => Result | Promise<Result>) {
  const document = await pdfium.loadDocument(pdf);
  const results: Result[] = [];
  for (const page of document.pages()) results.push(await read(page));
  document.destroy();
  return results;
}

/** What a reader could copy from each page, on one line. Only Latin text comes out in reading order. */
export const pagesOf = (pdf: Buffer) => eachPage(pdf, (page) => page.getText().replace(/\s+/g, ' '));

export const textOf = async (pdf: Buffer) => (await pagesOf(pdf)).join(' ');

export async function countPhotos(pdf: Buffer) {
  const images = await eachPage(pdf, (page) => [...page.objects()].filter(({ type }) => type === 'image'));
  return images.flat().length;
}

/** The QR codes that a camera would find on each page, printed at 144 dots an inch. */
export const codesOn = (pdf: Buffer) =>
  eachPage(pdf, async (page) => {
    const { data, width, height } = await page.render({ scale: 2 });
    const pixels = { data: new Uint8ClampedArray(data), width, height, colorSpace: 'srgb' as const };
    return (await readBarcodes(pixels, { formats: ['QRCode'] })).map(({ text }) => text);
  });
