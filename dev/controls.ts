import type { FailureReason } from '@emt/client';
import type { WorkPhase } from '@emt/domain';
import { drawLabel } from './pictures/label';
import { drawScene, type Scene } from './pictures/scenes';
import { dataUrlOf } from './pictures/svg';

// What the dev page and the phones in its frames say to each other.

export type Subject = { code: string } | { scene: Scene; phase: WorkPhase };

export const pictureOf = (subject: Subject): string =>
  dataUrlOf('code' in subject ? drawLabel(subject.code) : drawScene(subject.scene, subject.phase));

/** The world around a phone. */
export interface Controls {
  airplaneMode: boolean;
  position: 'on_site' | 'away' | 'no_fix' | 'denied';
  camera: 'automatic' | 'denied' | Subject;
}

export const defaultControls: Controls = { airplaneMode: false, position: 'on_site', camera: 'automatic' };

export type ToPhone =
  | { kind: 'controls'; controls: Controls }
  | { kind: 'sign_in'; employeeCode: string; password: string }
  | { kind: 'open_task'; taskId: string };

export type FromPhone =
  | { kind: 'started' }
  | { kind: 'session'; employeeId: string | null }
  | { kind: 'sign_in_failed'; reason: FailureReason }
  | { kind: 'notification'; taskId: string; title: string; body: string };
