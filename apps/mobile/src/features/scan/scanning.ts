import { codeOf, judgeScan, onTime, type Scan, type ScanResult, type TaskFile } from '@emt/domain';
import { useRef, useState } from 'react';
import { useClient, useShowFailure } from '../../hooks';
import { elevatorProgress, isUnfinished } from '../visit/progress';
import { useTaskId, useTaskValue } from '../visit/task-scope';

export interface Verdict {
  scanId: string;
  /** `again` is an elevator that was scanned before and has nothing left to answer. */
  result: ScanResult | 'again';
  elevatorId: string | null;
  elevatorLabel: string;
}

/** How long a label that could not be saved is left alone, although it is still in view. */
const retryAfterMs = 3000;

/** A code is recorded once, unless the task has changed so that it would now be judged otherwise. */
function standingScan(file: TaskFile, rawCode: string): Scan | undefined {
  const { result, elevatorId } = judgeScan(file, rawCode);
  return onTime(file.scans).findLast(
    (scan) =>
      codeOf(scan.rawCode) === codeOf(rawCode) &&
      (result !== 'match' || (scan.result === 'match' && scan.elevatorId === elevatorId)),
  );
}

/** Records what the camera reads. The verdict is read from the task file, where the gateway's replaces the phone's. */
export function useScanning(): { onCode: (rawCode: string) => void; verdict: Verdict | null } {
  const client = useClient();
  const taskId = useTaskId();
  const showFailure = useShowFailure();
  const inView = useRef<string>(undefined);
  const [seen, setSeen] = useState<{ scanId: string; repeated: boolean }>();

  const verdict = useTaskValue(({ file }): Verdict | null => {
    const scan = file.scans.find(({ id }) => id === seen?.scanId);
    if (!scan) return null;
    const elevator = scan.result === 'match' ? elevatorProgress(file, scan.elevatorId) : undefined;
    const again = seen?.repeated && elevator && !isUnfinished(elevator);
    // The ERP may have taken the elevator off the task since it matched.
    const result = scan.result === 'match' && !elevator ? 'mismatch' : scan.result;
    return {
      scanId: scan.id,
      result: again ? 'again' : result,
      elevatorId: scan.elevatorId,
      elevatorLabel: elevator?.label ?? '',
    };
  });

  async function record(rawCode: string): Promise<void> {
    const file = client.task(taskId).get()?.file;
    const standing = file && standingScan(file, rawCode);
    const saved = standing
      ? ({ ok: true, value: standing } as const)
      : await client.work.scan(taskId, rawCode);
    if (saved.ok) {
      setSeen({ scanId: saved.value.id, repeated: standing !== undefined });
      return;
    }
    showFailure(saved);
    setTimeout(() => (inView.current = undefined), retryAfterMs);
  }

  return {
    verdict,
    onCode(rawCode) {
      if (rawCode === inView.current || verdict?.result === 'match') return;
      inView.current = rawCode;
      void record(rawCode);
    },
  };
}
