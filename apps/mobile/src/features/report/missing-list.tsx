import { labelIn, type TaskFile } from '@emt/domain';
import type { ReactNode } from 'react';
import { Row, Rows, Section } from '../../design';
import { useLanguage, type Wording } from '../../hooks';
import { isUnfinished, progressOf, type ElevatorProgress, type Step } from '../visit/progress';
import { stepIcons, useSteps } from '../visit/steps';
import { useTaskValue, useWorkBarred } from '../visit/task-scope';

interface Gap {
  step: Step;
  title: string;
  detail?: string;
}

/** More of one kind than this are counted instead of named. */
const namedAtMost = 3;
const namedOr = (gaps: Gap[], counted: Gap): Gap[] => (gaps.length > namedAtMost ? [counted] : gaps);

function gapsOf(file: TaskFile, { t, language }: Wording): Gap[] {
  const { items, elevators, missingSteps } = progressOf(file);
  const unfinished = elevators.filter(isUnfinished);
  const only = (missing: boolean, kind: Step['kind'], title: string): Gap[] =>
    missing ? [{ step: { kind }, title }] : [];

  const scans = elevators.flatMap(({ verified, label }) =>
    only(!verified, 'scan', t('missing.scan', { elevator: label })),
  );
  function answers({ id: elevatorId, label: detail, missingKeys }: ElevatorProgress): Gap[] {
    const gap = (itemKey: string | undefined, title: string): Gap => ({
      step: { kind: 'checklist', elevatorId, itemKey },
      title,
      detail,
    });
    return namedOr(
      items
        .filter(({ key }) => missingKeys.includes(key))
        .map(({ key, label }) => gap(key, labelIn(label, language))),
      gap(missingKeys[0], t('missing.answers', { count: missingKeys.length })),
    );
  }

  return [
    ...only(missingSteps.includes('check_in'), 'check_in', t('step.check_in')),
    ...namedOr(scans, { step: { kind: 'scan' }, title: t('missing.scans', { count: scans.length }) }),
    ...only(missingSteps.includes('before'), 'before', t('missing.before')),
    ...(unfinished.length > namedAtMost
      ? only(true, 'checklist', t('missing.checklists', { count: unfinished.length }))
      : unfinished.flatMap(answers)),
    ...only(missingSteps.includes('after'), 'after', t('missing.after')),
    ...only(missingSteps.includes('check_out'), 'check_out', t('step.check_out')),
  ];
}

/** What stands in the way of submitting, each as a link to where it is put right. */
export function MissingList(): ReactNode {
  const wording = useLanguage();
  const { take, next } = useSteps();
  const barred = useWorkBarred();
  const gaps = useTaskValue(({ file }) => gapsOf(file, wording));
  if (gaps.length === 0) return null;
  return (
    <Section title={next.busy ? next.label : wording.t('missing.title')}>
      <Rows>
        {gaps.map(({ step, ...words }, index) => (
          <Row
            key={index}
            {...words}
            icon={stepIcons[step.kind]}
            tone="caution"
            onPress={barred && step.kind !== 'check_in' ? undefined : () => take(step)}
          />
        ))}
      </Rows>
    </Section>
  );
}
