import type { Device } from '@emt/domain';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { Badge, Badges } from '../../design';
import { useLanguage } from '../../hooks';

export function DeviceFacts({ device }: { device: Device }): ReactNode {
  const { t, format } = useLanguage();
  return (
    <Badges>
      {device.status === 'blocked' ? (
        <Badge icon={Ban} tone="danger" label={t('devices.blocked')} />
      ) : (
        <Badge icon={Link} label={t('devices.bound')} />
      )}
      {device.unsentCount > 0 && (
        <Badge icon={CloudUpload} tone="caution" label={t('devices.unsent', { count: device.unsentCount })} />
      )}
      <Badge bare icon={Clock} label={t('devices.lastSeen', { time: format.dateTime(device.lastSeenAt) })} />
    </Badges>
  );
}
