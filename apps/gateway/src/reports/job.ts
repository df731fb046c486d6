import type { ChecklistItem, Elevator, Language, PastVisit, Report, ReportFinding } from '@emt/domain';

// What the gateway and its press say to each other. A job holds all that its PDF needs, so the press has no database.

export interface ReportJob {
  kind: 'report';
  report: Report;
  /** Null in a draft. */
  fingerprint: string | null;
  photos: { id: string; path: string; sha256: string }[];
}

export interface LogbookJob {
  kind: 'logbook';
  company: Report['company'];
  client: Report['client'];
  elevator: Pick<Elevator, 'label' | 'model' | 'qrCode'>;
  printedAt: string;
  /** When it was last left out of service, unless it has been put back since. */
  stoppedAt: string | null;
  /** Newest first, as are the findings. */
  visits: PastVisit[];
  findings: Omit<ReportFinding, 'earlier'>[];
  /** The items of the checklists that those visits followed, the newest checklist's first. */
  items: ChecklistItem[];
}

export interface LabelsJob {
  kind: 'labels';
  company: Report['company'];
  clientName: string;
  elevators: Pick<Elevator, 'label' | 'model' | 'qrCode'>[];
}

type Document = ReportJob | LogbookJob | LabelsJob;

export type Job = Document & { language: Language };

/** What the database holds for one PDF. */
export interface Source {
  document: Document;
  clientLanguage: Language | null;
}

export interface Printed {
  bytes: Buffer;
  /** The photos that were left out because the volume no longer holds them as they were received. */
  lostMediaIds: string[];
}

export type PressReply = Printed | { error: unknown };
