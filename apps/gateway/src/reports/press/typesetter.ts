import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import type { Job } from '../job';

/** What a layout reads, already worded. It goes in as JSON, so no part of it is ever read as markup. */
export type LayoutData = Record<string, unknown>;

/** JPEGs by media id. */
export type Photos = ReadonlyMap<string, Buffer>;

interface Typesetter {
  typeset: (layout: Job['kind'], data: LayoutData, photos?: Photos) => Buffer;
  /** Frees what the last document held. */
  release: () => void;
}

const layouts = fileURLToPath(new URL('../layouts', import.meta.url));

const faces = {
  'noto-sans': 'NotoSans',
  'noto-sans-arabic': 'NotoSansArabic',
  'noto-sans-bengali': 'NotoSansBengali',
  'noto-sans-malayalam': 'NotoSansMalayalam',
  'noto-emoji': 'NotoEmoji',
};

function readFonts(): Buffer[] {
  const { resolve } = createRequire(import.meta.url);
  return Object.entries(faces).flatMap(([name, face]) =>
    ['400Regular', '600SemiBold'].map((weight) =>
      readFileSync(resolve(`@expo-google-fonts/${name}/${weight}/${face}_${weight}.ttf`)),
    ),
  );
}

export function createTypesetter(): Typesetter {
  const compiler = NodeCompiler.create({ workspace: layouts, fontArgs: [{ fontBlobs: readFonts() }] });
  return {
    typeset(layout, data, photos = new Map()) {
      for (const [id, jpeg] of photos) compiler.mapShadow(join(layouts, `${id}.jpg`), jpeg);
      const compiled = compiler.compile({
        mainFilePath: join(layouts, `${layout}.typ`),
        inputs: { data: JSON.stringify(data) },
      });
      const document = compiled.result;
      if (!document) throw new Error(JSON.stringify(compiled.takeError()?.shortDiagnostics));
      return compiler.pdf(document);
    },

    release() {
      compiler.resetShadow();
      compiler.evictCache(1);
      // V8 sees a document as a tiny object, so unprompted it would let hundreds of them pile up.
      globalThis.gc?.();
    },
  };
}
