import { activeHold, isFrozen, latestVisit, onTime, type TaskFile, type WorkPhase } from '@emt/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, CallButton, Plate, Row, Section, useConfirm, type StepState } from '../../design';
import { useLanguage, type Wording } from '../../hooks';
import { SyncBadge } from '../tasks/task-badges';
import { ActionRow } from '../visit/action-row';
import { Trailing } from '../visit/pacing';
import { flagText } from '../visit/presence';
import { isOnSite, leadingStep, nextStep, nextWork, progressOf, type Step } from '../visit/progress';
import { stepIcons, type Steps } from '../visit/steps';
import { useEditable, useTaskValue } from '../visit/task-scope';

interface Stop {
  kind: Step['kind'];
  done: boolean;
  detail?: string;
  warnings?: string[];
}

function stopsOf(file: TaskFile, { t, format }: Wording): Stop[] {
  const { elevators, required } = progressOf(file);
  const visit = latestVisit(file);
  const timed = (kind: Stop['kind'], at: string | null | undefined): Stop =>
    at ? { kind, done: true, detail: format.dateTime(at) } : { kind, done: false };
  const counted = (kind: Stop['kind'], done: number, total: number): Stop => ({
    kind,
    done: done === total,
    detail: total > 0 ? t('preview.progress', { done, total }) : t('visit.optional'),
  });
  const pictured = (kind: WorkPhase): Stop => {
    const count = onTime(file.media).filter(({ phase }) => phase === kind).length;
    return count > 0 ? { kind, done: true, detail: t('step.taken', { count }) } : { kind, done: false };
  };
  const answered = elevators.reduce((sum, { missingKeys }) => sum + required - missingKeys.length, 0);

  return [
    {
      ...timed('check_in', visit?.arriveAt),
      warnings: visit?.arriveFlags.map((flag) => flagText(t, flag, visit.distanceFromSiteM)),
    },
    { kind: 'start', done: file.status !== 'assigned' },
    counted('scan', elevators.filter(({ verified }) => verified).length, elevators.length),
    pictured('before'),
    counted('checklist', answered, required * elevators.length),
    pictured('after'),
    {
      ...timed('check_out', visit?.departAt),
      warnings: visit?.departFlags.map((flag) => flagText(t, flag, visit.departDistanceM)),
    },
    { kind: 'report', done: isFrozen(file) },
  ];
}

function Sent(): ReactNode {
  return <SyncBadge sync={useTaskValue(({ sync }) => sync)} />;
}

/** The steps that have something to show once the task is read-only. */
const readable: readonly Stop['kind'][] = ['before', 'checklist', 'after', 'report'];

/** The visit as call buttons on a shaft. Any step can be taken out of turn once the technician has checked in. */
export function StepList({ steps }: { steps: Steps }): ReactNode {
  const wording = useLanguage();
  const { t } = wording;
  const confirm = useConfirm();
  const editable = useEditable();
  const { stops, next, lead, arrived, onSite, leavesEarly } = useTaskValue(({ file }) => ({
    stops: stopsOf(file, wording),
    next: nextStep(file).kind,
    lead: leadingStep(file)?.kind,
    arrived: latestVisit(file) !== undefined,
    onSite: isOnSite(file),
    leavesEarly: nextWork(file) !== null && !activeHold(file),
  }));

  /** A check-in or check-out cannot be undone, so one out of turn may be a slip of the glove. */
  async function isMeant(kind: Stop['kind']): Promise<boolean> {
    const again = kind === 'check_in' && arrived && next !== kind;
    if (!again && !(kind === 'check_out' && leavesEarly)) return true;
    const question = again ? 'visit.again' : 'visit.leaveEarly';
    return confirm({ title: t(question), message: t(`${question}Detail`), confirmLabel: t(`step.${kind}`) });
  }

  function isSpent({ kind, done }: Stop): boolean {
    if (!editable) return !readable.includes(kind);
    return kind === 'check_in' ? onSite : done && (kind === 'start' || kind === 'check_out');
  }

  function stateOf({ kind, done }: Stop): StepState {
    if (editable && kind === lead) return 'next';
    return done ? 'done' : 'todo';
  }

  return (
    <Section title={t('visit.steps')} end={<Sent />}>
      <Trailing>
        <Plate style={styles.shaft}>
          {stops.map((stop, index) => {
            const { kind, detail, warnings } = stop;
            const row = {
              title: t(kind === 'report' && !editable ? 'preview.report' : `step.${kind}`),
              detail,
              start: (
                <CallButton
                  state={stateOf(stop)}
                  icon={stepIcons[kind]}
                  shaft={{ above: index > 0, below: index < stops.length - 1 }}
                />
              ),
              children: warnings?.map((label) => (
                <Badge key={label} icon="triangle-alert" tone="caution" label={label} />
              )),
            };
            if (isSpent(stop)) return <Row key={kind} {...row} />;
            const waits = editable && !arrived && kind !== 'check_in' && kind !== 'report';
            return (
              <ActionRow
                key={kind}
                {...row}
                disabledReason={waits ? t('failure.check_in_required') : null}
                onPress={async () => (await isMeant(kind)) && steps.take({ kind })}
              />
            );
          })}
        </Plate>
      </Trailing>
    </Section>
  );
}

const styles = StyleSheet.create({ shaft: { padding: 0, gap: 0 } });
