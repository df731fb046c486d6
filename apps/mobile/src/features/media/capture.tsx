import type { Capture } from '@emt/client';
import type { MediaKind } from '@emt/domain';
import { useRef, useState, type ReactNode } from 'react';
import { showToast } from '../../design';
import { useLanguage, usePlatform } from '../../hooks';
import { useAskPermission } from '../visit/permission';
import { LiveCamera } from './live-camera';

interface Capturing {
  start: (kind: MediaKind) => Promise<void>;
  busy: boolean;
  /** To be rendered anywhere. */
  viewfinder: ReactNode;
}

/** Takes a photo or a video with whichever camera the device has, and hands it to `keep`. */
export function useCapture(keep: (capture: Capture) => unknown): Capturing {
  const { capture } = usePlatform().camera;
  const { t } = useLanguage();
  const askPermission = useAskPermission('camera');
  const [viewfinder, setViewfinder] = useState<ReactNode>(null);
  const [busy, setBusy] = useState(false);
  // Two taps can land before the render that disables the button.
  const running = useRef(false);

  function take(kind: MediaKind): Promise<Capture | null> {
    if ('launch' in capture) return capture.launch(kind);
    return new Promise<Capture | null>((resolve, reject) =>
      setViewfinder(
        <LiveCamera Viewfinder={capture.Viewfinder} kind={kind} onDone={resolve} onError={reject} />,
      ),
    ).finally(() => setViewfinder(null));
  }

  async function start(kind: MediaKind): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      const taken = (await askPermission()) && (await take(kind));
      if (taken) await keep(taken);
    } catch {
      showToast({ tone: 'danger', title: t('camera.failed'), detail: t('camera.failedDetail') });
    }
    running.current = false;
    setBusy(false);
  }

  return { start, busy, viewfinder };
}
