import * as z from 'zod';
import { limits } from '../model/limits';
import { workPhases } from '../model/vocabulary';

const codes = {
  invalid_credentials: [401, 'The employee ID, password or key is wrong.'],
  session_expired: [401, 'Sign in again.'],
  session_revoked: [401, 'This session was ended. Sign in again.'],
  device_already_bound: [403, 'This account is bound to another device. A supervisor must unbind it first.'],
  forbidden: [403, 'You are not allowed to do this.'],
  not_found: [404, 'Not found.'],
  version_conflict: [409, 'The task changed in the meantime.'],
  too_large: [413, 'The request is too large.'],
  invalid: [422, 'The request is not valid.'],
  device_blocked: [423, 'This device is blocked.'],
  throttled: [429, 'Too many requests. Wait and try again.'],
  internal: [500, 'The gateway failed. Try again.'],
  unavailable: [503, 'The database did not answer in time. Try again.'],
  storage_full: [507, "The gateway's media volume is full."],
} as const;
export type ErrorCode = keyof typeof codes;

/** The particular causes behind a code. */
const causes = {
  reassigned: ['version_conflict', 'The task was given to someone else.'],
  cancelled: ['version_conflict', 'The task was cancelled.'],
  report_frozen: ['version_conflict', 'The report has been submitted, so it cannot be changed.'],
  finding_not_open: ['not_found', 'The finding is no longer open.'],
  not_assignee: ['forbidden', 'Only the assignee can do this.'],
  not_approver: ['forbidden', "Only the assignee's supervisor can approve or return a task."],
  id_taken: ['invalid', 'Another record already has this id.'],
  transition_not_allowed: ['invalid', 'A task cannot move between these statuses.'],
  check_in_required: ['invalid', 'Check in first.'],
  incomplete: ['invalid', 'The visit is not complete.'],
  reason_required: ['invalid', 'Give a reason.'],
  files_missing: ['invalid', 'Some files have not been received.'],
  phase_without_file: ['invalid', 'Approval needs at least one before file and one after file.'],
  departure_before_arrival: ['invalid', 'Departure must be later than arrival.'],
  unknown_template: ['invalid', 'The checklist has no such version.'],
  unknown_item: ['invalid', 'The checklist has no such item.'],
  unknown_elevator: ['invalid', 'This unit is not part of this task.'],
  wrong_kind: ['invalid', 'The answer is not of the kind that the item asks for.'],
  not_a_number: ['invalid', 'Enter a number with at most one decimal separator.'],
  out_of_range: ['invalid', 'The value is outside the allowed range.'],
  not_an_emergency: ['invalid', 'The task is not an emergency.'],
  media_full: ['invalid', `A task holds at most ${limits.mediaPerTask} photos and videos.`],
  last_slot_reserved: ['invalid', 'The last slot is kept for the phase that is still empty.'],
  finding_photos_full: ['invalid', `A finding holds at most ${limits.photosPerFinding} photos.`],
  video_too_long: ['invalid', `A video may last at most ${limits.videoS} seconds.`],
  file_empty: ['invalid', 'The file is empty.'],
  file_unreadable: ['invalid', 'The file is not the photo or video that it claims to be.'],
  wrong_password: ['invalid', 'The current password is wrong.'],
  file_too_large: ['too_large', 'The file is too large.'],
  too_many_records: ['too_large', `A task holds at most ${limits.recordsPerTask} records of a kind.`],
} as const satisfies Record<string, readonly [ErrorCode, string]>;

/** What the app translates: the particular cause where there is one, otherwise the code. */
export type Reason = ErrorCode | keyof typeof causes;

const errorCodes = Object.keys(codes) as ErrorCode[];
const reasons = [...errorCodes, ...Object.keys(causes)] as Reason[];

export const missingSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('check_in') }),
  z.object({ kind: z.literal('scan'), elevatorId: z.string() }),
  z.object({ kind: z.literal('media'), phase: z.enum(workPhases) }),
  z.object({ kind: z.literal('answer'), elevatorId: z.string(), itemKey: z.string() }),
  z.object({ kind: z.literal('check_out') }),
]);
export type Missing = z.infer<typeof missingSchema>;

export const errorSchema = z.object({
  code: z.enum(errorCodes),
  message: z.string(),
  reason: z.enum(reasons).describe('The particular cause, or the code again.'),
  missing: z.array(missingSchema).optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

export const refusalSchema = errorSchema.extend({ ok: z.literal(false), status: z.int() });
export type Refusal = z.infer<typeof refusalSchema>;

export type Outcome<Value> = { ok: true; value: Value } | Refusal;

const isCode = (reason: Reason): reason is ErrorCode => reason in codes;

export function refuse(reason: Reason, message?: string): Refusal {
  const [code, usual] = isCode(reason) ? [reason, codes[reason][1]] : causes[reason];
  return { ok: false, status: codes[code][0], code, reason, message: message ?? usual };
}

/** Names the first few fields at fault. Zod's messages never repeat the value, so they are safe to log. */
export function refuseInvalid(error: z.ZodError): Refusal {
  const faults = error.issues
    .slice(0, 5)
    .map(({ path, message }) => (path.length ? `${path.join('.')}: ${message}` : message));
  return refuse('invalid', faults.join('; '));
}
