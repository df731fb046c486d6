import type { Capture } from '@emt/client';
import { limits } from '@emt/domain';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import type { ViewfinderProps } from '../platform';
import { jpegQuality } from '../shared/photo';
import { grabFrame, LivePicture, type OpenCamera } from './live-picture';

/** H.264 plays on every phone. A browser that lacks it chooses its own codec. */
const h264 = 'video/mp4;codecs=avc1';

async function photograph(video: HTMLVideoElement): Promise<Capture> {
  const { canvas } = grabFrame(video, limits.photoEdgePx);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: jpegQuality });
  return { uri: URL.createObjectURL(blob), kind: 'photo', durationS: null };
}

/** Runs a recorder until it is stopped, its camera closes, or the time is up. */
function film(recorder: MediaRecorder): Promise<Capture> {
  return new Promise((resolve, reject) => {
    recorder.start();
    const startedAtMs = performance.now();
    const timer = setTimeout(() => recorder.stop(), limits.videoS * 1000);
    // With no time slice this fires once, at the end, whatever brought the end about.
    recorder.addEventListener('dataavailable', ({ data }) => {
      clearTimeout(timer);
      const durationS = Math.min(limits.videoS, (performance.now() - startedAtMs) / 1000);
      if (data.size > 0) resolve({ uri: URL.createObjectURL(data), kind: 'video', durationS });
      else reject(new Error('The camera gave no frames'));
    });
  });
}

export function Viewfinder({
  ref,
  openCamera,
  onReady,
  onError,
}: ViewfinderProps & { openCamera: OpenCamera }): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!videoRef.current) throw new Error('The camera is not open');
      return photograph(videoRef.current);
    },
    async record() {
      const stream = videoRef.current?.srcObject;
      if (!(stream instanceof MediaStream)) throw new Error('The camera is not open');
      const mimeType = MediaRecorder.isTypeSupported(h264) ? h264 : 'video/mp4';
      recorderRef.current = new MediaRecorder(stream, { mimeType });
      return film(recorderRef.current);
    },
    stop: () => recorderRef.current?.stop(),
  }));

  return <LivePicture videoRef={videoRef} openCamera={openCamera} onReady={onReady} onError={onError} />;
}
