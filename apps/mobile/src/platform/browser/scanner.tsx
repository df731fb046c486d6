import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import type { ScannerProps } from '../platform';
import { grabFrame, LivePicture, type OpenCamera } from './live-picture';

const pauseMs = 120;
/** Enough for a label at arm's length, and few enough pixels to decode between two frames. */
const frameEdgePx = 960;

function pixelsOf(video: HTMLVideoElement): ImageData {
  const frame = grabFrame(video, frameEdgePx);
  return frame.getImageData(0, 0, frame.canvas.width, frame.canvas.height);
}

export function Scanner({
  openCamera,
  torch,
  onCode,
  onError,
}: ScannerProps & { openCamera: OpenCamera }): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [ready, setReady] = useState(false);
  const found = useEffectEvent(onCode);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current;
    if (!ready || !video) return;
    let mounted = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const look = (): void => {
      import('./qr-decoder')
        .then(({ decodeQr }) => decodeQr(pixelsOf(video)))
        .then(
          (code) => {
            if (!mounted) return;
            timer = setTimeout(look, pauseMs);
            if (code) found(code);
          },
          () => {
            if (mounted) fail();
          },
        );
    };
    look();
    return () => {
      mounted = false;
      clearTimeout(timer);
    };
  }, [ready]);

  useEffect(() => {
    const stream = videoRef.current?.srcObject;
    const track = ready && stream instanceof MediaStream ? stream.getVideoTracks()[0] : undefined;
    if (!track || !('torch' in track.getCapabilities())) return;
    const light: MediaTrackConstraintSet & { torch: boolean } = { torch };
    // A torch that will not light is no reason to stop scanning.
    track.applyConstraints({ advanced: [light] }).catch(() => undefined);
  }, [ready, torch]);

  return (
    <LivePicture
      videoRef={videoRef}
      openCamera={openCamera}
      onReady={() => setReady(true)}
      onError={onError}
    />
  );
}
