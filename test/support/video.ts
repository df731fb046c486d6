const words = (...values: number[]) => Buffer.from(new Uint32Array(values).buffer).swap32();

function box(type: string, ...parts: (Buffer | string)[]) {
  const body = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([words(8 + body.length), Buffer.from(type), body]);
}

/** An MP4 container with one video track of the given length, whose one frame is blank filler. */
export function video(durationS: number, frameBytes = 1000) {
  const timing = words(0, 0, 0, 1000, durationS * 1000);
  const samples = box(
    'stbl',
    box('stsd', words(0, 1), box('avc1', words(0, 1), Buffer.alloc(70))),
    box('stts', words(0, 1, 1, durationS * 1000)),
    box('stsc', words(0, 1, 1, 1, 1)),
    box('stsz', words(0, frameBytes, 1)),
    box('stco', words(0, 1, 0)),
  );
  const track = box(
    'trak',
    box('tkhd', words(3, 0, 0, 1, 0, durationS * 1000), Buffer.alloc(60)),
    box(
      'mdia',
      box('mdhd', timing, words(0)),
      box('hdlr', words(0, 0), 'vide', Buffer.alloc(13)),
      box('minf', samples),
    ),
  );
  return Buffer.concat([
    box('ftyp', 'isom', words(512), 'isomavc1'),
    box('moov', box('mvhd', timing, Buffer.alloc(80)), track),
    box('mdat', Buffer.alloc(frameBytes)),
  ]);
}
