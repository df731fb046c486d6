import type { TaskStub } from '@emt/client';
import type { ReactNode } from 'react';
import { Badge, IconButton, Row } from '../../design';
import { useClient, useCommand, useLanguage } from '../../hooks';

/** What is left of a task that was reassigned or cancelled. */
export function StubRow({ taskId, clientName, reason }: TaskStub): ReactNode {
  const client = useClient();
  const { t } = useLanguage();
  const { run } = useCommand();
  return (
    <Row
      title={clientName}
      detail={t('stub.detail')}
      end={
        <IconButton
          icon="x"
          color="quiet"
          label={t('common.dismiss')}
          onPress={() => run(() => client.dismissStub(taskId))}
        />
      }
    >
      <Badge tone="caution" icon={reason === 'cancelled' ? 'ban' : 'user-x'} label={t(`stub.${reason}`)} />
    </Row>
  );
}
