import { emergencyTimes } from '@emt/domain';
import type { ReactNode } from 'react';
import { Banner } from '../../design';
import { useLanguage } from '../../hooks';
import { useTaskValue, useWorkBarred } from '../visit/task-scope';
import { useRestore } from './restore';

/** The large button never leads back to the emergency's panel, and a submitted task takes no more times. */
export function RestoreReminder(): ReactNode {
  const { t } = useLanguage();
  const barred = useWorkBarred();
  const restore = useRestore();
  const due = useTaskValue(
    ({ file }) => file.visitType === 'emergency' && emergencyTimes(file).restoredAt === null,
  );
  if (barred || !due) return null;
  return (
    <Banner
      tone="caution"
      title={t('emergency.runsAgain')}
      detail={t('emergency.runsAgainDetail')}
      action={{ icon: 'power', label: t('moment.restoredAt'), onPress: restore }}
    />
  );
}
