import { randomUUID } from 'node:crypto';
import type { WorkPhase } from '@emt/domain';
import sharp from 'sharp';
import { drawScene, type Scene } from '../pictures/scenes';

const rendered = new Map<string, Buffer>();

/** A JPEG that is like no other, since the gateway flags a file that two tasks share. */
export async function takePhoto(scene: Scene, phase: WorkPhase): Promise<Buffer> {
  const key = `${scene} ${phase}`;
  const picture =
    rendered.get(key) ??
    (await sharp(Buffer.from(drawScene(scene, phase)))
      .jpeg({ quality: 95 })
      .toBuffer());
  rendered.set(key, picture);
  return sharp(picture)
    .withExif({ IFD0: { ImageDescription: randomUUID() } })
    .jpeg()
    .toBuffer();
}
