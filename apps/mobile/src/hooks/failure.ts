import type { Failure, FailureReason, Result } from '@emt/client';
import { limits } from '@emt/domain';
import type { MessageKey, Translate } from '@emt/i18n';
import { useCallback, useRef, useState } from 'react';
import { showToast } from '../design/toast';
import { useLanguage } from './language';

type Remedy = Extract<MessageKey, `remedy.${string}`>;

/** What to do next. Null where the failure's own words already say it. */
const remedies: Record<FailureReason, Remedy | null> = {
  not_saved: 'remedy.freeSpace',
  unreachable: 'remedy.checkConnection',
  file_lost: 'remedy.captureAgain',
  invalid_credentials: 'remedy.retype',
  session_expired: 'remedy.signIn',
  session_revoked: 'remedy.signIn',
  device_already_bound: 'remedy.unbindOther',
  device_blocked: 'remedy.unbindThis',
  forbidden: 'remedy.askSupervisor',
  not_found: 'remedy.askSupervisor',
  version_conflict: 'remedy.reopenTask',
  too_large: 'remedy.shorten',
  invalid: 'remedy.retype',
  throttled: 'remedy.wait',
  internal: 'remedy.wait',
  unavailable: 'remedy.wait',
  storage_full: 'remedy.tellOffice',
  reassigned: 'remedy.stopWork',
  cancelled: 'remedy.stopWork',
  report_frozen: 'remedy.askReturn',
  finding_not_open: 'remedy.reopenTask',
  not_assignee: 'remedy.askSupervisor',
  not_approver: 'remedy.tellOffice',
  id_taken: 'remedy.reopenTask',
  transition_not_allowed: 'remedy.reopenTask',
  check_in_required: null,
  incomplete: 'remedy.finishSteps',
  reason_required: null,
  files_missing: 'remedy.awaitFiles',
  phase_without_file: 'remedy.awaitFiles',
  departure_before_arrival: 'remedy.checkClock',
  unknown_template: 'remedy.reopenTask',
  unknown_item: 'remedy.reopenTask',
  unknown_elevator: 'remedy.reopenTask',
  wrong_kind: 'remedy.reopenTask',
  not_a_number: null,
  out_of_range: 'remedy.retype',
  not_an_emergency: 'remedy.reopenTask',
  media_full: 'remedy.deleteOne',
  last_slot_reserved: 'remedy.deleteOne',
  finding_photos_full: 'remedy.deleteOne',
  video_too_long: 'remedy.captureAgain',
  file_empty: 'remedy.captureAgain',
  file_unreadable: 'remedy.captureAgain',
  file_too_large: 'remedy.captureAgain',
  wrong_password: 'remedy.retype',
  too_many_records: 'remedy.tellOffice',
};

/** What went wrong, and what to do next. It fits `Banner`, `ErrorState` and `showToast` as it is. */
export function describeFailure(t: Translate, reason: FailureReason): { title: string; detail?: string } {
  const remedy = remedies[reason];
  return { title: titleOf(t, reason), detail: remedy ? t(remedy) : undefined };
}

function titleOf(t: Translate, reason: FailureReason): string {
  switch (reason) {
    case 'media_full':
      return t('failure.media_full', { limit: limits.mediaPerTask });
    case 'finding_photos_full':
      return t('failure.finding_photos_full', { limit: limits.photosPerFinding });
    case 'video_too_long':
      return t('failure.video_too_long', { limit: limits.videoS });
    default:
      return t(`failure.${reason}`);
  }
}

export function useShowFailure(): (failure: Pick<Failure, 'reason'>) => void {
  const { t } = useLanguage();
  return useCallback(
    ({ reason }) =>
      showToast({ tone: reason === 'unreachable' ? 'caution' : 'danger', ...describeFailure(t, reason) }),
    [t],
  );
}

/** The sign-in screen that follows says so itself. */
const signsOut = ({ reason }: Failure): boolean =>
  reason === 'device_blocked' || reason === 'session_revoked';

export interface Command {
  /** Resolves with whether it worked. A failure is shown as a toast, and a second tap meanwhile does nothing. */
  run: (command: () => Promise<Result<unknown>>) => Promise<boolean>;
  busy: boolean;
}

/** Runs the engine's commands for one button. */
export function useCommand(): Command {
  const showFailure = useShowFailure();
  const [busy, setBusy] = useState(false);
  // Two taps can land before the render that disables the button.
  const running = useRef(false);
  const run = useCallback<Command['run']>(
    async (command) => {
      if (running.current) return false;
      running.current = true;
      setBusy(true);
      const result = await command().finally(() => {
        running.current = false;
        setBusy(false);
      });
      if (!result.ok && !signsOut(result)) showFailure(result);
      return result.ok;
    },
    [showFailure],
  );
  return { run, busy };
}
