import { emergencyTimes, type EmergencyTimes } from '@emt/domain';
import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Button, Icon, Indicator, Inline, Plate, Stack, Text } from '../../design';
import { useClient, useCommand, useLanguage, useNowMs } from '../../hooks';
import { useEditable, useTaskId, useTaskValue, useWorkBarred } from '../visit/task-scope';
import { Moments } from './moments';
import { useRestore } from './restore';

const hourMs = 60 * 60 * 1000;

function RunningClock({ reportedAt }: Pick<EmergencyTimes, 'reportedAt'>): ReactNode {
  const { t, format } = useLanguage();
  const nowMs = useNowMs(useIsFocused() ? 1000 : hourMs);
  return (
    <Inline role="timer" gap="md">
      <Icon icon="siren" color="danger" size={28} />
      <Stack grow>
        <Text strong color="danger">
          {t('emergency.sinceReported')}
        </Text>
      </Stack>
      <Indicator large value={format.clock((nowMs - Date.parse(reportedAt)) / 1000)} />
    </Inline>
  );
}

/** The clock rests under another screen, and is set anew when this one comes back. */
function Clock(props: Pick<EmergencyTimes, 'reportedAt'>): ReactNode {
  return <RunningClock key={String(useIsFocused())} {...props} />;
}

/** The clock runs until the elevator is back in service. Each moment on the way takes one tap. */
export const EmergencyPanel = memo(function EmergencyPanel(): ReactNode {
  const { work } = useClient();
  const { t } = useLanguage();
  const taskId = useTaskId();
  const editable = useEditable();
  const barred = useWorkBarred();
  const { run } = useCommand();
  const times = useTaskValue(({ file }) => emergencyTimes(file));
  const restore = useRestore();
  const running = editable && times.restoredAt === null;

  return (
    <Plate tone={running ? 'danger' : undefined}>
      {running && <Clock reportedAt={times.reportedAt} />}
      <Moments times={times} />
      {running && !barred && (
        <>
          {times.releasedAt === null && (
            <Button
              tone="danger"
              icon="door-open"
              label={t('moment.releasedAt')}
              onPress={() => run(() => work.record(taskId, 'milestone', { kind: 'released' }))}
            />
          )}
          <Button icon="power" label={t('moment.restoredAt')} onPress={restore} />
        </>
      )}
    </Plate>
  );
});
