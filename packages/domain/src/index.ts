// Exports are named, because the app's bundler then runs a module when it is first used. `export *` runs it at once.

export {
  answerSchema,
  findingSchema,
  holdSchema,
  mediaItemSchema,
  milestoneSchema,
  partSchema,
  repairSchema,
  scanSchema,
  serviceStateSchema,
  signatureSchema,
  statusChangeSchema,
  visitSchema,
  workNoteSchema,
  type Answer,
  type AnswerValue,
  type Finding,
  type Hold,
  type MediaItem,
  type Part,
  type Scan,
  type Signature,
  type StatusChange,
  type Visit,
} from './model/evidence';
export {
  erpId,
  instant,
  knownOnly,
  labelSchema,
  latitude,
  longitude,
  storableText,
  text,
  uuid,
  type Label,
} from './model/fields';
export { limits, signatureBox } from './model/limits';
export {
  checklistItemSchema,
  checklistTemplateSchema,
  clientSchema,
  elevatorSchema,
  employeeSchema,
  taskSchema,
  timestamp,
  type ChecklistItem,
  type ChecklistTemplate,
  type ClientSite,
  type Elevator,
  type Employee,
  type Task,
} from './model/records';
export {
  isFrozen,
  nameOf,
  onTime,
  taskElevators,
  templateOf,
  type TaskFile,
  type TaskFileData,
} from './model/task-file';
export {
  collections,
  taskFileSchema,
  type Collection,
  type EmergencyTimes,
  type PastVisit,
  type ReportSubject,
  type Rows,
} from './model/task-file-schema';
export {
  alertStates,
  components,
  holdReasons,
  itemKinds,
  languages,
  mediaKinds,
  mediaPhases,
  milestoneKinds,
  positionFlags,
  returnReasons,
  roles,
  scanResults,
  severities,
  taskStatuses,
  visitTypes,
  workPhases,
  type Component,
  type HoldReason,
  type Language,
  type MediaKind,
  type MediaPhase,
  type MilestoneKind,
  type PositionFlag,
  type ReturnReason,
  type Role,
  type ScanResult,
  type Severity,
  type TaskStatus,
  type VisitType,
  type WorkPhase,
} from './model/vocabulary';
export { buildReport } from './report/build-report';
export { pastVisitsOf } from './report/past-visits';
export {
  byUrgency,
  isStillOpen,
  urgencyOf,
  type Report,
  type ReportElevator,
  type ReportFinding,
  type ReportLine,
  type ReportMedia,
  type ReportStop,
} from './report/report';
export { signaturePath } from './report/signature-path';
export { subjectOf } from './report/subject';
export { agendaOf, type AgendaGroup } from './rules/agenda';
export { createCalendar, type Calendar } from './rules/calendar';
export {
  answersOf,
  isHealthy,
  labelIn,
  optionLabelIn,
  pinnedVersion,
  readAnswer,
  type AnswerLookup,
} from './rules/checklist';
export { latinDigits, normalizeEmployeeCode, parseDecimal } from './rules/digits';
export { earlierReadings, openFindings, pastVisits } from './rules/elevator-state';
export { awaitsAcknowledgement, emergencyTimes, reportedAtOf } from './rules/emergency';
export { exceptions, exceptionsOf, timeOnSiteMs, type Exception } from './rules/exceptions';
export { haversineM, judgePosition, type Fix, type Point } from './rules/geofence';
export { checkFile, checkRoom, filesNotReceived, workMedia } from './rules/media';
export { checkAssignee, checkEditable, checkMover, hasHeld, movesFor, type Actor } from './rules/permissions';
export { codeOf, judgeScan, verifyingScan } from './rules/scan';
export { searchKey, searchWords } from './rules/search';
export { actionOf, moves, type Move, type StatusAction } from './rules/status-machine';
export { missingForSubmit } from './rules/submission';
export { activeHold, checkInPayload, checkOutPayload, latestVisit } from './rules/visits';
export {
  companySchema,
  deviceSchema,
  devicesReplySchema,
  employeeCodeSchema,
  languageChangeSchema,
  loginReplySchema,
  loginRequestSchema,
  newPasswordSchema,
  passwordChangeSchema,
  type Company,
  type Device,
  type LoginReply,
} from './wire/accounts';
export { archivePageSchema, taskReplySchema, type ArchivePage, type ArchivedTask } from './wire/archive';
export { deliveriesReplySchema, deliverySchema, type Delivery } from './wire/deliveries';
export {
  entryKinds,
  entrySchema,
  parseEntry,
  partFields,
  type Delete,
  type Entity,
  type Entry,
  type PayloadInput,
  type Upsert,
} from './wire/entry';
export {
  errorSchema,
  missingSchema,
  refusalSchema,
  refuse,
  refuseInvalid,
  type ErrorBody,
  type ErrorCode,
  type Missing,
  type Outcome,
  type Reason,
  type Refusal,
} from './wire/errors';
export {
  entryResultSchema,
  notificationSchema,
  outboxReplySchema,
  removalSchema,
  syncReplySchema,
  uploadReplySchema,
  type EntryResult,
  type OutboxReply,
  type Removal,
  type SyncReply,
  type TaskNotification,
  type UploadReply,
} from './wire/sync';
export { keyOf, type Change } from './entries/draft';
export { apply, check } from './entries/fold';
export type { Observed } from './entries/rule';
export { checkReady, lastStatusChangeId, type StatusDetails } from './entries/status-change';
