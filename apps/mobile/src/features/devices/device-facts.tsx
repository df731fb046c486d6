import type { Device } from '@emt/domain';
import type { ReactNode } from 'react';
import { Badge, Badges } from '../../design';
import { useLanguage } from '../../hooks';

export function DeviceFacts({ device }: { device: Device }): ReactNode {
  const { t, format } = useLanguage();
  return (
    <Badges>
      {device.status === 'blocked' ? (
        <Badge icon="ban" tone="danger" label={t('devices.blocked')} />
      ) : (
        <Badge icon="link" label={t('devices.bound')} />
      )}
      {device.unsentCount > 0 && (
        <Badge
          icon="cloud-upload"
          tone="caution"
          label={t('devices.unsent', { count: device.unsentCount })}
        />
      )}
      <Badge bare icon="clock" label={t('devices.lastSeen', { time: format.dateTime(device.lastSeenAt) })} />
    </Badges>
  );
}
