import { onTime } from '@emt/domain';
import { memo, type ReactNode } from 'react';
import { Row, Rows, Section } from '../../design';
import { useLanguage } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { ActionRow } from '../visit/action-row';
import { useTaskId, useTaskValue, useWorkBarred } from '../visit/task-scope';

/** What only some visits need. None of it is on the way to submitting. */
export const Extras = memo(function Extras(): ReactNode {
  const { t } = useLanguage();
  const navigation = useAppNavigation();
  const taskId = useTaskId();
  const barred = useWorkBarred();
  const parts = useTaskValue(({ file }) =>
    onTime(file.parts)
      .map(({ name }) => name)
      .join(' · '),
  );
  const signer = useTaskValue(({ file }) => onTime(file.signatures).at(-1)?.name);

  return (
    <Section title={t('visit.ifNeeded')}>
      <Rows>
        <ActionRow
          icon="triangle-alert"
          title={t('findings.raise')}
          disabledReason={barred}
          onPress={() => navigation.navigate('Finding', { taskId })}
        />
        <ActionRow
          icon="package"
          title={t('parts.title')}
          detail={parts}
          disabledReason={barred}
          onPress={() => navigation.navigate('Parts', { taskId })}
        />
        <ActionRow
          icon="signature"
          title={t('signature.title')}
          detail={signer}
          disabledReason={barred}
          onPress={() => navigation.navigate('Signature', { taskId })}
        />
        <Row
          icon="circle-pause"
          title={t('hold.title')}
          onPress={() => navigation.navigate('Hold', { taskId })}
        />
        <Row
          icon="arrow-right-left"
          title={t('changeStatus.title')}
          onPress={() => navigation.navigate('ChangeStatus', { taskId })}
        />
      </Rows>
    </Section>
  );
});
