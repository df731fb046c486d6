import type {
  ChecklistItem,
  ClientSite,
  Collection,
  Elevator,
  Employee,
  PastVisit,
  ReportSubject,
  Rows,
  TaskNotification,
  TaskStatus,
  VisitType,
} from '@emt/domain';
import type { Generated, JSONColumnType } from 'kysely';

/** A record as its table gives it back: instants become dates. */
type Stored<Row> = {
  [Field in keyof Row]: Field extends 'at' | `${string}At` ? Date | Extract<Row[Field], null> : Row[Field];
} & { seq: Generated<string> };

/** Columns are snake_case in SQL and camelCase here. */
export type Tables = { [C in Collection]: Stored<Rows[C]> } & {
  employees: Employee & { whatsappNumber: string | null; passwordHash: string | null; searchKey: string };
  devices: {
    id: Generated<string>;
    employeeId: string;
    installId: string;
    model: string;
    status: Generated<'bound' | 'blocked'>;
    boundAt: Date;
    lastSeenAt: Date;
    unsentCount: Generated<number>;
    unboundAt: Date | null;
  };
  sessions: { id: Generated<string>; deviceId: string; lastActiveAt: Date; revoked: Generated<boolean> };
  signInFailures: { key: string; count: number; resetsAt: Date };
  clients: ClientSite & { searchKey: string };
  elevators: Elevator;
  retiredQrCodes: { elevatorId: string; qrCode: string; retiredAt: Date };
  checklistTemplates: { id: string; version: number; items: JSONColumnType<ChecklistItem[]> };
  tasks: {
    id: string;
    clientId: string;
    elevatorIds: string[];
    assigneeId: string;
    formerAssigneeIds: Generated<string[]>;
    visitType: VisitType;
    scheduledAt: Date;
    reportedAt: Date | null;
    status: Generated<TaskStatus>;
    cancelled: Generated<boolean>;
    checklistTemplateId: string;
    notes: string;
    frozen: JSONColumnType<ReportSubject | null, string | null, string | null>;
    completedAt: Date | null;
    createdAt: Date;
    updatedAt: Date;
    version: Generated<number>;
    revision: Generated<string>;
  };
  notifications: Stored<Omit<TaskNotification, 'id'>> & { id: Generated<string>; employeeId: string };
  pastVisits: Stored<{ elevatorId: string; taskId: string; at: string; content: JSONColumnType<PastVisit> }>;
  sealedReports: { taskId: string; content: string; fingerprint: string };
  syncEpoch: { epoch: Generated<string>; restoredAt: Date | null };
};
