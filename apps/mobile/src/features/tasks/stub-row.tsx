import type { TaskStub } from '@emt/client';
import Ban from 'lucide-react-native/icons/ban';
import UserX from 'lucide-react-native/icons/user-x';
import X from 'lucide-react-native/icons/x';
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
          icon={X}
          color="quiet"
          label={t('common.dismiss')}
          onPress={() => run(() => client.dismissStub(taskId))}
        />
      }
    >
      <Badge tone="caution" icon={reason === 'cancelled' ? Ban : UserX} label={t(`stub.${reason}`)} />
    </Row>
  );
}
