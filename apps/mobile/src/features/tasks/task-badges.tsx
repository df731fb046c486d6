import type { TaskView } from '@emt/client';
import {
  actionOf,
  activeHold,
  awaitsAcknowledgement,
  type TaskFile,
  type TaskStatus,
  type VisitType,
} from '@emt/domain';
import type { ReactNode } from 'react';
import { Badge, type BadgeLook } from '../../design';
import { useLanguage } from '../../hooks';

const visitTypeLooks: Record<VisitType, BadgeLook> = {
  routine: { icon: 'wrench', tone: 'quiet' },
  inspection: { icon: 'clipboard-check', tone: 'quiet' },
  emergency: { icon: 'siren', tone: 'danger' },
};

export const statusLooks: Record<TaskStatus, BadgeLook> = {
  assigned: { icon: 'circle-dashed', tone: 'quiet' },
  in_progress: { icon: 'circle-play', tone: 'brand' },
  awaiting_approval: { icon: 'hourglass', tone: 'caution' },
  completed: { icon: 'circle-check', tone: 'good' },
};

const syncLooks: Record<TaskView['sync'], BadgeLook> = {
  sent: { icon: 'cloud-check', tone: 'quiet' },
  saved: { icon: 'cloud-upload', tone: 'caution' },
  refused: { icon: 'cloud-alert', tone: 'danger' },
};

export function VisitTypeBadge({ visitType }: { visitType: VisitType }): ReactNode {
  const { t } = useLanguage();
  return <Badge {...visitTypeLooks[visitType]} label={t(`visitType.${visitType}`)} />;
}

export function StatusBadge({ status }: { status: TaskStatus }): ReactNode {
  const { t } = useLanguage();
  return <Badge {...statusLooks[status]} label={t(`status.${status}`)} />;
}

export function SyncBadge({ sync }: Pick<TaskView, 'sync'>): ReactNode {
  const { t } = useLanguage();
  return <Badge {...syncLooks[sync]} bare={sync === 'sent'} label={t(`sync.${sync}`)} />;
}

/** What the status alone does not say: unacknowledged, held or returned. */
export function ConditionBadges({ file }: { file: TaskFile }): ReactNode {
  const { t } = useLanguage();
  const hold = activeHold(file);
  const lastChange = file.statusChanges.at(-1);
  return (
    <>
      {awaitsAcknowledgement(file) && (
        <Badge icon="bell-ring" tone="danger" label={t('tasks.unacknowledged')} />
      )}
      {hold && <Badge icon="circle-pause" tone="caution" label={t(`holdReason.${hold.reason}`)} />}
      {lastChange && actionOf(lastChange) === 'return' && (
        <Badge icon="undo-2" tone="caution" label={t('tasks.returned')} />
      )}
    </>
  );
}
