import { taskElevators, type TaskFile } from '@emt/domain';
import type { ReactNode } from 'react';
import { Row, Rows, Section, Text } from '../../design';
import { useLanguage } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';

const listedAtMost = 3;

/** What the office said about the job, and the way to each elevator's history, logbook and label. */
export function Site({ file }: { file: TaskFile }): ReactNode {
  const { t, format } = useLanguage();
  const navigation = useAppNavigation();
  const { name, address, contractNo } = file.client;
  const elevators = taskElevators(file);
  return (
    <Section title={t('review.site')}>
      <Rows>
        <Row icon="map-pin" title={address || name} detail={contractNo && format.code(contractNo)}>
          {file.notes !== '' && <Text selectable>{file.notes}</Text>}
        </Row>
        {elevators.slice(0, listedAtMost).map(({ id, label }) => (
          <Row
            key={id}
            icon="history"
            title={label}
            detail={t('review.elevator')}
            onPress={() => navigation.navigate('Elevator', { taskId: file.id, elevatorId: id })}
          />
        ))}
        {elevators.length > listedAtMost && (
          <Row
            title={t('elevator.seeAll')}
            onPress={() => navigation.navigate('Elevators', { taskId: file.id, opens: 'Elevator' })}
          />
        )}
      </Rows>
    </Section>
  );
}
