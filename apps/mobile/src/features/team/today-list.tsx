import {
  activeHold,
  awaitsAcknowledgement,
  isFrozen,
  taskStatuses,
  type Device,
  type TaskFile,
} from '@emt/domain';
import { useMemo, type ReactNode } from 'react';
import { Badge, Badges, Banner, List, Plate, ProgressBar, Row, Text, type ListSection } from '../../design';
import { useLanguage, useToday } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { DeviceFacts } from '../devices/device-facts';
import { useDevices } from '../devices/use-devices';
import { useSyncNow } from '../sync/sync-now';
import { workOfDay } from '../tasks/day';
import { statusLooks } from '../tasks/task-badges';
import { idOf } from '../tasks/task-files';
import { membersOf, silentDevices } from './members';

export interface TeamListProps {
  files: readonly TaskFile[];
  renderTask: (file: TaskFile) => ReactNode;
}

/** Bounded in time, or a number that never answers would keep its tasks here for good. */
const alertFailedSince =
  (startMs: number) =>
  ({ statusChanges }: TaskFile): boolean =>
    statusChanges.some(({ alertState, at }) => alertState === 'failed' && Date.parse(at) >= startMs);

function Progress({ files }: { files: TaskFile[] }): ReactNode {
  const { t, format } = useLanguage();
  const [done, total] = [files.filter(isFrozen).length, files.length];
  const title = total === 0 ? t('team.noWork') : t('team.progress', { done, total });
  return (
    <Plate>
      <Text variant="heading">{title}</Text>
      <ProgressBar value={done / Math.max(total, 1)} label={title} />
      <Badges>
        {taskStatuses.map((status) => {
          const count = files.filter((file) => file.status === status).length;
          return (
            count > 0 && (
              <Badge
                key={status}
                {...statusLooks[status]}
                label={`${t(`status.${status}`)}: ${format.number(count)}`}
              />
            )
          );
        })}
      </Badges>
    </Plate>
  );
}

/** The team's progress, and whatever needs a supervisor's help now. */
export function TodayList({ files, renderTask }: TeamListProps): ReactNode {
  const { t } = useLanguage();
  const navigation = useAppNavigation();
  const syncNow = useSyncNow();
  const today = useToday();
  const { data: devices, dataUpdatedAt, isError, isSuccess } = useDevices();
  const work = useMemo(() => workOfDay(files, today), [files, today]);

  const sections = useMemo(
    (): ListSection<TaskFile | Device>[] => [
      { key: 'emergencies', title: t('team.unacknowledged'), items: work.filter(awaitsAcknowledgement) },
      { key: 'held', title: t('team.held'), items: files.filter(activeHold) },
      { key: 'alerts', title: t('team.failedAlerts'), items: files.filter(alertFailedSince(today.startMs)) },
      {
        key: 'silent',
        title: t('team.silent'),
        items: silentDevices(devices ?? [], membersOf(files, today), dataUpdatedAt),
      },
    ],
    [t, work, files, today, devices, dataUpdatedAt],
  );

  return (
    <List
      sections={sections}
      keyOf={idOf}
      refresh={syncNow}
      renderItem={(item) =>
        'client' in item ? (
          renderTask(item)
        ) : (
          <Row
            title={item.employeeName}
            onPress={() => navigation.navigate('Devices', { query: item.employeeCode })}
          >
            <DeviceFacts device={item} />
          </Row>
        )
      }
      header={<Progress files={work} />}
      empty={null}
      footer={
        <>
          {isError && <Banner tone="quiet" title={t('team.phonesUnknown')} />}
          {isSuccess && sections.every(({ items }) => items.length === 0) && (
            <Banner tone="good" title={t('team.calm')} />
          )}
        </>
      }
    />
  );
}
