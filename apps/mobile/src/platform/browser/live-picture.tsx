import { useEffect, useEffectEvent, type ReactElement, type RefObject } from 'react';
import { shrinkTo } from '../shared/photo';

/** Gives a new stream each time, which the caller stops. A refusal is an error named `NotAllowedError`. */
export type OpenCamera = () => Promise<MediaStream>;

export function closeCamera(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

/** Draws what the camera sees now. */
export function grabFrame(video: HTMLVideoElement, longEdgePx: number): OffscreenCanvasRenderingContext2D {
  const { width, height } = shrinkTo(longEdgePx, { width: video.videoWidth, height: video.videoHeight });
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas to draw on');
  context.drawImage(video, 0, 0, width, height);
  return context;
}

interface Props {
  videoRef: RefObject<HTMLVideoElement | null>;
  openCamera: OpenCamera;
  /** The first frame is showing. */
  onReady: () => void;
  onError: () => void;
}

/** Holds the camera open for as long as it is mounted. */
export function LivePicture({ videoRef, openCamera, onReady, onError }: Props): ReactElement {
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current;
    let mounted = true;
    const opening = openCamera();
    opening.then(
      (stream) => {
        if (!mounted || !video) return;
        video.srcObject = stream;
        // Unplugged, or its permission withdrawn. Stopping a track ourselves does not fire this.
        stream.getVideoTracks()[0]?.addEventListener('ended', () => fail());
      },
      () => {
        if (mounted) fail();
      },
    );
    return () => {
      mounted = false;
      opening.then(closeCamera, () => undefined);
    };
  }, [openCamera, videoRef]);

  return <video ref={videoRef} autoPlay muted playsInline aria-hidden onLoadedData={onReady} style={fill} />;
}

const fill = { position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: 'cover' } as const;
