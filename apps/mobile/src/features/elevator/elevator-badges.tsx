import type { ReactNode } from 'react';
import { Badge, Badges } from '../../design';
import { useLanguage } from '../../hooks';
import { severityLooks } from '../findings/finding-facts';

interface ElevatorBadgesProps {
  verified: boolean;
  outOfService: boolean;
  openFindings?: number;
  unsafe?: boolean;
}

export function ElevatorBadges({
  verified,
  outOfService,
  openFindings = 0,
  unsafe,
}: ElevatorBadgesProps): ReactNode {
  const { t } = useLanguage();
  return (
    <Badges>
      {verified ? (
        <Badge bare icon="shield-check" tone="good" label={t('elevator.verified')} />
      ) : (
        <Badge bare icon="qr-code" label={t('elevator.notScanned')} />
      )}
      {unsafe && <Badge {...severityLooks.unsafe} label={t('severity.unsafe')} />}
      {outOfService && <Badge icon="ban" tone="danger" label={t('elevator.outOfService')} />}
      {openFindings > 0 && (
        <Badge {...severityLooks.repair} label={t('findings.count', { count: openFindings })} />
      )}
    </Badges>
  );
}
