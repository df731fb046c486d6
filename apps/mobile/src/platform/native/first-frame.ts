import { createVideoPlayer, type VideoPlayer, type VideoSource, type VideoThumbnail } from 'expo-video';

const edgePx = 640;

function loaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error(error?.message));
    });
  });
}

async function readFrame(source: VideoSource): Promise<VideoThumbnail | null> {
  const player = createVideoPlayer(source);
  try {
    // Asked sooner, iOS answers with no frames.
    await loaded(player);
    const [frame] = await player.generateThumbnailsAsync([0], { maxWidth: edgePx, maxHeight: edgePx });
    return frame ?? null;
  } finally {
    player.release();
  }
}

/** Reads one video at a time, because a phone has only a few decoders. Gives null for one that it cannot read. */
export function createFrameReader(): (
  source: VideoSource,
  signal: AbortSignal,
) => Promise<VideoThumbnail | null> {
  let last = Promise.resolve<VideoThumbnail | null>(null);
  return (source, signal) =>
    (last = last.then(() => (signal.aborted ? null : readFrame(source))).catch(() => null));
}
