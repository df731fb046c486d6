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

const regular = ['400Regular'];
const bothWeights = [...regular, '600SemiBold'];
const faces = [
  { name: 'noto-sans', face: 'NotoSans', weights: bothWeights },
  { name: 'noto-sans-arabic', face: 'NotoSansArabic', weights: bothWeights },
  { name: 'noto-sans-bengali', face: 'NotoSansBengali', weights: bothWeights },
  { name: 'noto-sans-malayalam', face: 'NotoSansMalayalam', weights: bothWeights },
  { name: 'noto-emoji', face: 'NotoEmoji', weights: regular },
  { name: 'noto-sans-mono', face: 'NotoSansMono', weights: regular },
  { name: 'noto-sans-symbols-2', face: 'NotoSansSymbols2', weights: regular },
];

function readFonts(): Buffer[] {
  const { resolve } = createRequire(import.meta.url);
  return faces.flatMap(({ name, face, weights }) =>
    weights.map((weight) =>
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
