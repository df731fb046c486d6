import type { TaskView } from '@emt/client';
import {
  actionOf,
  activeHold,
  awaitsAcknowledgement,
  type TaskFile,
  type TaskStatus,
  type VisitType,
} from '@emt/domain';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Siren from 'lucide-react-native/icons/siren';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { Badge, type BadgeLook } from '../../design';
import { useLanguage } from '../../hooks';

const visitTypeLooks: Record<VisitType, BadgeLook> = {
  routine: { icon: Wrench, tone: 'quiet' },
  inspection: { icon: ClipboardCheck, tone: 'quiet' },
  emergency: { icon: Siren, tone: 'danger' },
};

export const statusLooks: Record<TaskStatus, BadgeLook> = {
  assigned: { icon: CircleDashed, tone: 'quiet' },
  in_progress: { icon: CirclePlay, tone: 'brand' },
  awaiting_approval: { icon: Hourglass, tone: 'caution' },
  completed: { icon: CircleCheck, tone: 'good' },
};

const syncLooks: Record<TaskView['sync'], BadgeLook> = {
  sent: { icon: CloudCheck, tone: 'quiet' },
  saved: { icon: CloudUpload, tone: 'caution' },
  refused: { icon: CloudAlert, tone: 'danger' },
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
        <Badge icon={BellRing} tone="danger" label={t('tasks.unacknowledged')} />
      )}
      {hold && <Badge icon={CirclePause} tone="caution" label={t(`holdReason.${hold.reason}`)} />}
      {lastChange && actionOf(lastChange) === 'return' && (
        <Badge icon={Undo2} tone="caution" label={t('tasks.returned')} />
      )}
    </>
  );
}
