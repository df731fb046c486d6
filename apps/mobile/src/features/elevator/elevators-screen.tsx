import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { Button, List, Screen, SearchBar } from '../../design';
import { useLanguage } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { NoMatches } from '../tasks/no-matches';
import { idOf } from '../tasks/task-files';
import { isUnfinished, progressOf, type ElevatorProgress } from '../visit/progress';
import { stepIcons, useSteps } from '../visit/steps';
import { useTaskValue, useWorkBarred } from '../visit/task-scope';
import { ElevatorRow } from './elevator-rows';
import { findElevators, searchedFrom } from './find-elevators';

const stages = ['started', 'untouched', 'finished'] as const;

function stageOf(elevator: ElevatorProgress, required: number): (typeof stages)[number] {
  if (elevator.verified) return isUnfinished(elevator) ? 'started' : 'finished';
  return elevator.missingKeys.length < required ? 'started' : 'untouched';
}

/** A task's elevators by what is left of each. The quickest way to the right one is to scan it. */
export function ElevatorsScreen({ route }: ScreenProps<'Elevators'>): ReactNode {
  const { opens } = route.params;
  const { t } = useLanguage();
  const { take, next } = useSteps();
  const barred = useWorkBarred();
  const elevators = useTaskValue(({ file }) => progressOf(file).elevators);
  const required = useTaskValue(({ file }) => progressOf(file).required);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);

  const sections = useMemo(() => {
    const found = findElevators(elevators, query);
    return stages.map((key) => ({
      key,
      title: t(`elevator.${key}`),
      items: found.filter((each) => stageOf(each, required) === key),
    }));
  }, [elevators, query, required, t]);
  const renderItem = useCallback(
    (elevator: ElevatorProgress) => <ElevatorRow elevator={elevator} opens={opens} />,
    [opens],
  );
  const scan = { label: t('step.scan'), icon: stepIcons.scan, onPress: () => take({ kind: 'scan' }) };

  return (
    <Screen
      title={t(opens === 'Checklist' ? 'step.checklist' : 'preview.elevators')}
      scroll={false}
      top={
        elevators.length >= searchedFrom && (
          <SearchBar label={t('elevator.search')} value={typed} onChangeText={setTyped} />
        )
      }
      footer={
        !barred && <Button kind="main" {...(elevators.every(({ verified }) => verified) ? next : scan)} />
      }
    >
      <List query={query} sections={sections} keyOf={idOf} renderItem={renderItem} empty={<NoMatches />} />
    </Screen>
  );
}
