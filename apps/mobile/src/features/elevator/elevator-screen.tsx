import { earlierReadings, labelIn } from '@emt/domain';
import { rangeText } from '@emt/i18n';
import type { ReactNode } from 'react';
import { Button, Row, Rows, Screen, Section, Switch } from '../../design';
import { useAccount, useClient, useCommand, useLanguage } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { Trend } from '../checklist/trend';
import { ElevatorFindings } from '../findings/elevator-findings';
import { progressOf } from '../visit/progress';
import { useEditable, useTaskValue, useWorkBarred } from '../visit/task-scope';
import { ElevatorBadges } from './elevator-badges';
import { ElevatorGone } from './elevator-rows';
import { PastVisits } from './past-visits';
import { Printables } from './printables';

function Readings({ elevatorId }: { elevatorId: string }): ReactNode {
  const wording = useLanguage();
  const { t, language } = wording;
  const items = useTaskValue(({ file }) =>
    progressOf(file).items.filter((item) => earlierReadings(file, elevatorId, item).length > 0),
  );
  if (items.length === 0) return null;
  return (
    <Section title={t('elevator.readings')}>
      <Rows>
        {items.map((item) => {
          const range = rangeText(item, [item.okMin, item.okMax], wording);
          return (
            <Row
              key={item.key}
              title={labelIn(item.label, language)}
              detail={range && t('checklist.healthy', { range })}
            >
              <Trend elevatorId={elevatorId} item={item} />
            </Row>
          );
        })}
      </Rows>
    </Section>
  );
}

/** What is known about one elevator. All of it travels with the task, so it can be read in the shaft. */
export function ElevatorScreen({ route, navigation }: ScreenProps<'Elevator'>): ReactNode {
  const { taskId, elevatorId } = route.params;
  const { work } = useClient();
  const { t } = useLanguage();
  const { role } = useAccount().employee;
  const editable = useEditable();
  const barred = useWorkBarred();
  const { run } = useCommand();
  const elevator = useTaskValue(({ file }) => progressOf(file).mentioned.find(({ id }) => id === elevatorId));
  const clientName = useTaskValue(({ file }) => file.client.name);
  if (!elevator) return <ElevatorGone />;

  return (
    <Screen
      title={elevator.label}
      subtitle={clientName}
      footer={
        editable && (
          <Button
            kind="main"
            icon="triangle-alert"
            label={t('findings.raise')}
            disabledReason={barred}
            onPress={() => navigation.navigate('Finding', { taskId, elevatorId })}
          />
        )
      }
    >
      <Rows>
        <Row title={elevator.model || elevator.label}>
          <ElevatorBadges {...elevator} />
        </Row>
        {!barred && (
          <Switch
            icon="ban"
            label={t('elevator.leftOut')}
            value={elevator.outOfService}
            onChange={(outOfService) =>
              run(() => work.record(taskId, 'serviceState', { elevatorId, outOfService }))
            }
          />
        )}
      </Rows>
      <ElevatorFindings elevatorId={elevatorId} />
      <PastVisits elevatorId={elevatorId} />
      <Readings elevatorId={elevatorId} />
      {role === 'supervisor' && <Printables elevatorId={elevatorId} label={elevator.label} />}
    </Screen>
  );
}
