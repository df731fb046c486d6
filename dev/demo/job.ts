import type { AnswerValue, ChecklistTemplate, PayloadInput, StatusDetails, VisitType } from '@emt/domain';
import type { Scene } from '../pictures/scenes';
import type { Person, Site } from './company';

type Fields<Entity extends 'finding' | 'part' | 'hold'> = Omit<
  PayloadInput<Entity>,
  'taskId' | 'elevatorId' | 'at'
>;

/** A visit that was submitted. Its findings, parts and unusual answers concern the job's first elevator. */
export interface Finished {
  scenes: Scene[];
  workNote: string;
  answers?: Record<string, AnswerValue>;
  finding?: Fields<'finding'>;
  parts?: Fields<'part'>[];
  signedBy?: string;
  /** The supervisor approves it, or returns it with these reasons. Otherwise it awaits approval. */
  review?: 'approved' | StatusDetails;
}

/** A task, and what has already happened on it. */
export interface Job {
  site: Site;
  /** How many of the site's elevators it covers, if more than the first. */
  elevators?: number;
  technician: Person;
  visitType: VisitType;
  checklist: ChecklistTemplate;
  notes?: string;
  atMs: number;
  visit?: { minutes: number; offSite?: true } & (Finished | { hold: Fields<'hold'> });
}

export interface NumberedJob extends Job {
  id: string;
}

export const minuteMs = 60_000;

export const elevatorsOf = ({ site, elevators = 1 }: Job): Site['elevators'] =>
  site.elevators.slice(0, elevators);

/** The time so many minutes into a job. */
export const timeIn = ({ atMs }: Job, minutes: number): string =>
  new Date(atMs + minutes * minuteMs).toISOString();

/** The job as the ERP pushes it. */
export const taskOf = (job: NumberedJob): object => ({
  id: job.id,
  clientId: job.site.id,
  elevatorIds: elevatorsOf(job).map(({ id }) => id),
  assigneeId: job.technician.id,
  visitType: job.visitType,
  scheduledAt: timeIn(job, 0),
  reportedAt: job.visitType === 'emergency' ? timeIn(job, 0) : null,
  checklistTemplateId: job.checklist.id,
  notes: job.notes,
});
