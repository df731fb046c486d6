import { StackActions, useRoute } from '@react-navigation/native';
import type { Action, Glyph } from '../../design';
import { useClient, useCommand, useLanguage } from '../../hooks';
import { useAppNavigation, type VisitRoutes } from '../../navigation/routes';
import { usePresence } from './presence';
import { nextStep, soleElevatorId, type Step } from './progress';
import { useTaskId, useTrailingValue } from './task-scope';

export const stepIcons: Record<Step['kind'], Glyph> = {
  acknowledge: 'bell-ring',
  check_in: 'log-in',
  start: 'play',
  scan: 'qr-code',
  before: 'camera',
  checklist: 'list-checks',
  after: 'camera',
  check_out: 'log-out',
  report: 'file-text',
};

const stepScreens: readonly string[] = ['Scan', 'Checklist', 'Media'] satisfies (keyof VisitRoutes)[];

type Open = <Name extends keyof VisitRoutes>(name: Name, params: VisitRoutes[Name]) => void;

/** One step's screen gives way to the next, so Back always leads to where the run of steps began. */
function useOpenStep(): Open {
  const navigation = useAppNavigation();
  const route = useRoute();
  return (name, params) => {
    if (!navigation.isFocused()) return;
    const isBeneath = navigation.getState().routes.at(-2)?.name === name;
    const giveWay = isBeneath ? 'popTo' : 'replace';
    navigation.dispatch(StackActions[stepScreens.includes(route.name) ? giveWay : 'push'](name, params));
  };
}

export interface Steps {
  /** Does a step that takes one tap, or opens the screen of one that takes more. */
  take: (step: Step) => unknown;
  /** A step as a button. */
  actionFor: (step: Step) => Action;
  /** The next step, for the large button. */
  next: Action;
}

export function useSteps(): Steps {
  const { work } = useClient();
  const { t } = useLanguage();
  const taskId = useTaskId();
  const open = useOpenStep();
  const move = usePresence();
  const [saving, locating] = [useCommand(), useCommand()];
  const next = useTrailingValue(({ file }) => nextStep(file));
  const soleId = useTrailingValue(({ file }) => soleElevatorId(file));

  async function take(step: Step): Promise<void> {
    switch (step.kind) {
      case 'acknowledge':
        await saving.run(() => work.record(taskId, 'milestone', { kind: 'acknowledged' }));
        break;
      case 'start':
        await saving.run(() => work.changeStatus(taskId, 'start'));
        break;
      case 'check_in':
      case 'check_out':
        await locating.run(() => move(step.kind === 'check_in' ? 'checkIn' : 'checkOut'));
        break;
      case 'scan':
        open('Scan', { taskId });
        break;
      case 'before':
      case 'after':
        open('Media', { taskId, phase: step.kind });
        break;
      case 'checklist': {
        const { elevatorId = soleId, itemKey } = step;
        if (elevatorId === undefined) open('Elevators', { taskId, opens: 'Checklist' });
        else open('Checklist', { taskId, elevatorId, itemKey });
        break;
      }
      case 'report':
        open('Report', { taskId });
    }
  }

  const actionFor = (step: Step): Action => ({
    label: t(locating.busy ? 'step.locating' : `step.${step.kind}`),
    icon: stepIcons[step.kind],
    busy: saving.busy || locating.busy,
    onPress: () => take(step),
  });

  return { take, actionFor, next: actionFor(next) };
}
