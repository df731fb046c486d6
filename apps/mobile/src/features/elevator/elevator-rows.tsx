import type { TaskFile } from '@emt/domain';
import { memo, type ReactNode } from 'react';
import { EmptyState, Indicator, Row, Rows, Screen, Section } from '../../design';
import { useLanguage } from '../../hooks';
import { useAppNavigation, type VisitRoutes } from '../../navigation/routes';
import { isUnfinished, progressOf, type ElevatorProgress } from '../visit/progress';
import { useTaskId, useTaskValue } from '../visit/task-scope';
import { ElevatorBadges } from './elevator-badges';
import { byStage } from './stages';

interface ElevatorRowProps extends Pick<VisitRoutes['Elevators'], 'opens'> {
  elevator: ElevatorProgress;
}

export const ElevatorRow = memo(function ElevatorRow({ elevator, opens }: ElevatorRowProps): ReactNode {
  const { t } = useLanguage();
  const navigation = useAppNavigation();
  const taskId = useTaskId();
  const total = useTaskValue(({ file }) => progressOf(file).required);
  // "Verified" alone would read as done.
  const counts = opens === 'Checklist' ? total > 0 : elevator.verified && isUnfinished(elevator);
  return (
    <Row
      title={elevator.label}
      detail={
        counts ? t('preview.answered', { done: total - elevator.missingKeys.length, total }) : elevator.model
      }
      onPress={() => navigation.navigate(opens, { taskId, elevatorId: elevator.id })}
    >
      <ElevatorBadges {...elevator} />
    </Row>
  );
});

const listedAtMost = 3;

/** A list that is cut short shows the work at hand. One that fits keeps its order. */
function summaryOrder(file: TaskFile): ElevatorProgress[] {
  const { mentioned, required } = progressOf(file);
  if (mentioned.length <= listedAtMost) return mentioned;
  return byStage(mentioned, required).flatMap(({ members }) => members);
}

/** A few of a task's elevators, each leading to its history. */
export const ElevatorSummary = memo(function ElevatorSummary(): ReactNode {
  const { t, format } = useLanguage();
  const navigation = useAppNavigation();
  const taskId = useTaskId();
  const elevators = useTaskValue(({ file }) => summaryOrder(file));
  return (
    <Section title={t('preview.elevators')}>
      <Rows>
        {elevators.slice(0, listedAtMost).map((elevator) => (
          <ElevatorRow key={elevator.id} elevator={elevator} opens="Elevator" />
        ))}
        {elevators.length > listedAtMost && (
          <Row
            start={<Indicator value={format.number(elevators.length)} />}
            title={t('elevator.seeAll')}
            onPress={() => navigation.navigate('Elevators', { taskId, opens: 'Elevator' })}
          />
        )}
      </Rows>
    </Section>
  );
});

/** Takes the place of an elevator's screen when the office takes that elevator off the task. */
export function ElevatorGone(): ReactNode {
  const { t } = useLanguage();
  return (
    <Screen title={t('elevator.one')}>
      <EmptyState
        icon="ban"
        tone="caution"
        title={t('failure.unknown_elevator')}
        detail={t('remedy.stopWork')}
      />
    </Screen>
  );
}
