import type { Result } from '@emt/client';
import { judgePosition, type PositionFlag } from '@emt/domain';
import type { Translate } from '@emt/i18n';
import { showToast } from '../../design';
import { useClient, useLanguage, usePlatform } from '../../hooks';
import { useAskPermission } from './permission';
import { isOnSite } from './progress';
import { useTaskId } from './task-scope';

export const flagText = (t: Translate, flag: PositionFlag, distanceM: number | null): string =>
  flag === 'far' ? t('visit.flag.far', { metres: Math.round(distanceM ?? 0) }) : t(`visit.flag.${flag}`);

const nothingToSave: Result = { ok: true, value: undefined };

/** Checks in or out. Only a denied permission stops it: a doubtful position is saved, and said. */
export function usePresence(): (move: 'checkIn' | 'checkOut') => Promise<Result> {
  const client = useClient();
  const { locator } = usePlatform();
  const { t } = useLanguage();
  const taskId = useTaskId();
  const askPermission = useAskPermission('locator');

  return async (move) => {
    if (!(await askPermission())) return nothingToSave;
    const atMs = Date.now();
    const fix = await locator.sample();
    // The wait for a fix is long enough to leave the screen, come back and tap again.
    const file = client.task(taskId).get()?.file;
    if (file && isOnSite(file) === (move === 'checkIn')) return nothingToSave;

    const result = await client.work[move](taskId, fix, atMs);
    if (result.ok && file) {
      const { flags, distanceM } = judgePosition(file.client, fix);
      if (flags[0])
        showToast({ tone: 'caution', title: flagText(t, flags[0], distanceM), detail: t('visit.flagged') });
    }
    return result;
  };
}
