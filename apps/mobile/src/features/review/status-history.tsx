import { actionOf, nameOf, type TaskFile } from '@emt/domain';
import type { ReactNode } from 'react';
import { Badge, Badges, Row, Rows, Section, Text } from '../../design';
import { useLanguage } from '../../hooks';
import { statusLooks } from '../tasks/task-badges';
import { deliveryLooks } from './deliveries';

export function StatusHistory({ file }: { file: TaskFile }): ReactNode {
  const { t, format } = useLanguage();
  if (file.statusChanges.length === 0) return null;
  return (
    <Section title={t('review.history')}>
      <Rows>
        {file.statusChanges.map((change) => (
          <Row
            key={change.id}
            {...(actionOf(change) === 'return'
              ? { icon: 'undo-2', tone: 'caution', title: t('tasks.returned') }
              : { ...statusLooks[change.to], title: t(`status.${change.to}`) })}
            detail={nameOf(file, change.by)}
          >
            {change.returnReason && <Text>{t(`returnReason.${change.returnReason}`)}</Text>}
            {change.note !== '' && <Text selectable>{change.note}</Text>}
            <Badges>
              <Badge bare label={format.dateTime(change.at)} />
              <Badge
                bare={change.alertState !== 'failed'}
                {...deliveryLooks[change.alertState]}
                label={t(`alertState.${change.alertState}`)}
              />
            </Badges>
          </Row>
        ))}
      </Rows>
    </Section>
  );
}
