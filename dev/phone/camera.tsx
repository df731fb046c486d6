import type { Live } from '@emt/client';
import { taskElevators, verifyingScan, type TaskFile } from '@emt/domain';
import { useTaskId } from '@emt/mobile/src/features/visit/task-scope';
import { useClient, useLive } from '@emt/mobile/src/hooks';
import { Scanner } from '@emt/mobile/src/platform/browser/scanner';
import { Viewfinder } from '@emt/mobile/src/platform/browser/viewfinder';
import type { Camera, ScannerProps, ViewfinderProps } from '@emt/mobile/src/platform/platform';
import { useEffect, type ReactNode } from 'react';
import { createCanvasCamera } from '../canvas-camera';
import { pictureOf, type Controls, type Subject } from '../controls';

function nextLabel(file: TaskFile): Subject | undefined {
  const elevators = taskElevators(file);
  const next = elevators.find(({ id }) => !verifyingScan(file, id)) ?? elevators.at(-1);
  return next && { code: next.qrCode };
}

const nextScene = ({ visitType, media }: TaskFile): Subject => ({
  scene: visitType === 'emergency' ? 'controller' : 'machine',
  phase: media.some(({ phase }) => phase === 'before') ? 'after' : 'before',
});

/** The browser's own scanner and viewfinder, looking at a drawing. */
export function createDrawnCamera(controls: Live<Controls>): Camera {
  const lens = createCanvasCamera();
  const openCamera = (): Promise<MediaStream> => Promise.resolve(lens.open());

  /** Points the lens at what the dev page names, or else at what the open task needs. */
  function useAim(needed: (file: TaskFile) => Subject | undefined): void {
    const task = useLive(useClient().task(useTaskId()));
    const { camera } = useLive(controls);
    const subject = typeof camera === 'object' ? camera : task && needed(task.file);
    const picture = subject && pictureOf(subject);
    useEffect(() => {
      if (picture) void lens.show(picture);
    }, [picture]);
  }

  function AimedScanner(props: ScannerProps): ReactNode {
    useAim(nextLabel);
    return <Scanner {...props} openCamera={openCamera} />;
  }

  function AimedViewfinder(props: ViewfinderProps): ReactNode {
    useAim(nextScene);
    return <Viewfinder {...props} openCamera={openCamera} />;
  }

  return {
    requestPermission: () => Promise.resolve(controls.get().camera === 'denied' ? 'blocked' : 'granted'),
    Scanner: AimedScanner,
    capture: { Viewfinder: AimedViewfinder },
  };
}
