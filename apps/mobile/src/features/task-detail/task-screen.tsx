import { activeHold } from '@emt/domain';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { Button, IconButton, Screen, type Action } from '../../design';
import { useLanguage } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { ElevatorSummary } from '../elevator/elevator-rows';
import { EmergencyPanel } from '../emergency/emergency-panel';
import { SyncStrips } from '../sync/sync-strips';
import { Gradually } from '../visit/pacing';
import { leadingStep } from '../visit/progress';
import { useSteps } from '../visit/steps';
import { useEditable, useTaskId, useTaskValue } from '../visit/task-scope';
import { Extras } from './extras';
import { useNeighbours } from './neighbours';
import { Notices } from './notices';
import { ClientFacts, Site } from './site';
import { StepList } from './step-list';
import { WorkNote } from './work-note';

const BelowSteps = memo(function BelowSteps(): ReactNode {
  const editable = useEditable();
  return (
    <Gradually>
      <ElevatorSummary />
      <WorkNote />
      {editable && <Extras />}
      <ClientFacts />
    </Gradually>
  );
});

interface TaskDetailProps {
  onSwitch: (taskId: string) => void;
  top?: ReactNode;
}

/** Inside a `TaskScope`, it fills a screen of its own or the pane beside a list. */
export function TaskDetail({ onSwitch, top }: TaskDetailProps): ReactNode {
  const { t, format } = useLanguage();
  const steps = useSteps();
  const editable = useEditable();
  const { previousId, nextId, firstOpenId } = useNeighbours(useTaskId());
  const { name, scheduledAt, visitType } = useTaskValue(({ file: { client, scheduledAt, visitType } }) => ({
    name: client.name,
    scheduledAt,
    visitType,
  }));
  const onward: Action | false = firstOpenId !== undefined && {
    label: t('visit.next'),
    icon: 'arrow-right',
    onPress: () => onSwitch(firstOpenId),
  };
  const lead = useTaskValue(({ file }) => leadingStep(file));
  const main = editable && lead ? steps.actionFor(lead) : onward;

  // Submitting, a return and "Cannot continue" each put a notice at the top, which must be seen.
  const scroll = useRef<ScrollView>(null);
  const holdId = useTaskValue(({ file }) => activeHold(file)?.id);
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [editable, holdId]);

  return (
    <Screen
      title={name}
      subtitle={format.dateTime(scheduledAt)}
      actions={
        (previousId ?? nextId) !== undefined && (
          <>
            <IconButton
              icon="chevron-up"
              color="indicator"
              label={t('visit.previous')}
              disabled={!previousId}
              onPress={() => previousId && onSwitch(previousId)}
            />
            <IconButton
              icon="chevron-down"
              color="indicator"
              label={t('visit.next')}
              disabled={!nextId}
              onPress={() => nextId && onSwitch(nextId)}
            />
          </>
        )
      }
      top={top}
      scrollRef={scroll}
      footer={main && <Button kind="main" {...main} />}
    >
      <Notices steps={steps} />
      {visitType === 'emergency' && <EmergencyPanel />}
      <Site />
      <StepList steps={steps} />
      <BelowSteps />
    </Screen>
  );
}

export function TaskScreen({ navigation }: ScreenProps<'Task'>): ReactNode {
  return <TaskDetail top={<SyncStrips />} onSwitch={(taskId) => navigation.setParams({ taskId })} />;
}
