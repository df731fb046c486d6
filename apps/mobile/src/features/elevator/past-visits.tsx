import { pastVisits } from '@emt/domain';
import type { ReactNode } from 'react';
import { Badge, Badges, Fact, Row, Rows, Section, Stack, Text } from '../../design';
import { useLanguage } from '../../hooks';
import { VisitTypeBadge } from '../tasks/task-badges';
import { useTaskValue } from '../visit/task-scope';

export function PastVisits({ elevatorId }: { elevatorId: string }): ReactNode {
  const { t, format } = useLanguage();
  const visits = useTaskValue(({ file }) => pastVisits(file, elevatorId));
  const completed = useTaskValue(({ file }) => file.status === 'completed');
  return (
    <Section title={t('elevator.visits')}>
      {visits.length === 0 ? (
        <Text color="quiet">{t(completed ? 'elevator.historyClosed' : 'elevator.noVisits')}</Text>
      ) : (
        <Rows>
          {visits.map(({ taskId, at, technicianName, visitType, outOfService, workNote, parts }) => (
            <Row key={taskId} title={format.date(at)} detail={technicianName}>
              <Stack>
                <Badges>
                  <VisitTypeBadge visitType={visitType} />
                  {outOfService && <Badge icon="ban" tone="danger" label={t('elevator.leftOut')} />}
                </Badges>
                {workNote !== '' && <Text selectable>{workNote}</Text>}
                {parts.length > 0 && (
                  <Fact
                    label={t('parts.title')}
                    value={parts
                      .map(({ name, number, quantity }) =>
                        [`${format.number(quantity)}× ${name}`, number && format.code(number)]
                          .filter(Boolean)
                          .join(' · '),
                      )
                      .join('\n')}
                  />
                )}
              </Stack>
            </Row>
          ))}
        </Rows>
      )}
    </Section>
  );
}
