export const languages = ['ar', 'en', 'bn', 'ml'] as const;
export type Language = (typeof languages)[number];

export const roles = ['technician', 'supervisor'] as const;
export type Role = (typeof roles)[number];

export const visitTypes = ['routine', 'emergency', 'inspection'] as const;
export type VisitType = (typeof visitTypes)[number];

export const taskStatuses = ['assigned', 'in_progress', 'awaiting_approval', 'completed'] as const;
export type TaskStatus = (typeof taskStatuses)[number];

export const itemKinds = ['bool', 'decimal', 'text', 'choice'] as const;

/** The phases that prove the work, and share a task's 20 items. */
export const workPhases = ['before', 'after'] as const;
export type WorkPhase = (typeof workPhases)[number];

export const mediaPhases = [...workPhases, 'finding'] as const;
export type MediaPhase = (typeof mediaPhases)[number];

export const mediaKinds = ['photo', 'video'] as const;
export type MediaKind = (typeof mediaKinds)[number];

export const scanResults = ['match', 'mismatch', 'unknown'] as const;
export type ScanResult = (typeof scanResults)[number];

export const positionFlags = ['far', 'poor_accuracy', 'no_fix', 'mocked'] as const;
export type PositionFlag = (typeof positionFlags)[number];

export const alertStates = ['pending', 'sent', 'failed'] as const;

export const severities = ['advisory', 'repair', 'unsafe'] as const;
export type Severity = (typeof severities)[number];

export const components = [
  'machine',
  'brake',
  'controller',
  'governor',
  'ropes',
  'car',
  'car_door',
  'landing_door',
  'alarm',
  'shaft',
  'pit',
  'other',
] as const;
export type Component = (typeof components)[number];

export const holdReasons = [
  'site_locked',
  'label_damaged',
  'part_needed',
  'unsafe_to_work',
  'other',
] as const;
export type HoldReason = (typeof holdReasons)[number];

export const returnReasons = [
  'photos_unclear',
  'checklist_wrong',
  'work_unfinished',
  'not_on_site',
  'note_needed',
] as const;
export type ReturnReason = (typeof returnReasons)[number];

/** The moments of an emergency that take a tap. Reporting and arrival are known without one. */
export const milestoneKinds = ['acknowledged', 'released', 'restored'] as const;
export type MilestoneKind = (typeof milestoneKinds)[number];
