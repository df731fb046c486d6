import { useDeferredValue, useState, type ReactNode } from 'react';
import { Button, Indicator, Rows, Screen, SearchBar, Section } from '../../design';
import { useLanguage } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { NoMatches } from '../tasks/no-matches';
import { useGradually } from '../visit/pacing';
import { progressOf } from '../visit/progress';
import { stepIcons, useSteps } from '../visit/steps';
import { useTaskValue, useWorkBarred } from '../visit/task-scope';
import { ElevatorRow } from './elevator-rows';
import { findElevators, searchedFrom } from './find-elevators';
import { byStage } from './stages';

/** A task's elevators by what is left of each. The quickest way to the right one is to scan it. */
export function ElevatorsScreen({ route }: ScreenProps<'Elevators'>): ReactNode {
  const { opens } = route.params;
  const { t, format } = useLanguage();
  const { take, next } = useSteps();
  const barred = useWorkBarred();
  const elevators = useTaskValue(
    ({ file }) => progressOf(file)[opens === 'Checklist' ? 'elevators' : 'mentioned'],
  );
  const required = useTaskValue(({ file }) => progressOf(file).required);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);

  const found = findElevators(elevators, query);
  const sections = byStage(found, required);
  const drawn = new Set(sections.flatMap(({ members }) => members).slice(0, useGradually(found.length, 4)));
  const scan = { label: t('step.scan'), icon: stepIcons.scan, onPress: () => take({ kind: 'scan' }) };

  return (
    <Screen
      title={t(opens === 'Checklist' ? 'step.checklist' : 'preview.elevators')}
      top={
        elevators.length >= searchedFrom && (
          <SearchBar label={t('elevator.search')} value={typed} onChangeText={setTyped} />
        )
      }
      footer={
        !barred && <Button kind="main" {...(elevators.every(({ verified }) => verified) ? next : scan)} />
      }
    >
      {found.length === 0 && <NoMatches />}
      {sections.map(
        ({ stage, members }) =>
          members.some((each) => drawn.has(each)) && (
            <Section
              key={stage}
              title={t(`elevator.${stage}`)}
              end={<Indicator value={format.number(members.length)} />}
            >
              <Rows>
                {members.map(
                  (each) => drawn.has(each) && <ElevatorRow key={each.id} elevator={each} opens={opens} />,
                )}
              </Rows>
            </Section>
          ),
      )}
    </Screen>
  );
}
