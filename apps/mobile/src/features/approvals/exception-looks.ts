import type { Exception } from '@emt/domain';
import type { BadgeLook } from '../../design';

export const exceptionLooks: Record<Exception, BadgeLook> = {
  unsafe: { icon: 'octagon-alert', tone: 'danger' },
  out_of_service: { icon: 'power-off', tone: 'danger' },
  elevator_added: { icon: 'list-plus', tone: 'caution' },
  mocked: { icon: 'map-pin-x', tone: 'caution' },
  reused_photo: { icon: 'images', tone: 'caution' },
  finding: { icon: 'triangle-alert', tone: 'caution' },
  off_site: { icon: 'map-pin-off', tone: 'caution' },
  no_fix: { icon: 'locate-off', tone: 'caution' },
  poor_accuracy: { icon: 'locate', tone: 'caution' },
  wrong_clock: { icon: 'clock-alert', tone: 'caution' },
  short_visit: { icon: 'timer', tone: 'caution' },
  files_missing: { icon: 'cloud-off', tone: 'caution' },
  late_evidence: { icon: 'history', tone: 'caution' },
  resubmitted: { icon: 'undo-2', tone: 'caution' },
};
