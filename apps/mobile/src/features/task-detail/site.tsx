import type { Point } from '@emt/domain';
import { memo, type ReactNode } from 'react';
import { Badges, Button, Fact, Inline, Plate, Section, showToast, Stack, Text } from '../../design';
import { useLanguage, usePlatform } from '../../hooks';
import { StatusBadge, VisitTypeBadge } from '../tasks/task-badges';
import { useTaskId, useTaskValue } from '../visit/task-scope';

/** Needs no key, and opens the Google Maps app where there is one. */
const directionsTo = ({ lat, lng }: Point): string =>
  `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}&travelmode=driving&dir_action=navigate`;

/** Where to go, and what the office says about it. */
export const Site = memo(function Site(): ReactNode {
  const { t } = useLanguage();
  const { openUrl } = usePlatform();
  const [client, notes, visitType, status] = useTaskValue(
    ({ file }) => [file.client, file.notes, file.visitType, file.status] as const,
  );
  const { address, whatsappNumber } = client;
  const open = (url: string): Promise<void> =>
    openUrl(url).catch(() => showToast({ tone: 'caution', title: t('visit.notOpened') }));

  return (
    <Plate>
      <Stack gap="xs">
        {address !== '' && (
          <Text strong selectable>
            {address}
          </Text>
        )}
        <Badges>
          <VisitTypeBadge visitType={visitType} />
          <StatusBadge status={status} />
        </Badges>
      </Stack>
      {notes !== '' && <Fact label={t('visit.notes')} value={notes} />}
      <Inline wrap>
        <Button
          grow
          icon="navigation"
          label={t('visit.navigate')}
          onPress={() => open(directionsTo(client))}
        />
        {whatsappNumber !== null && (
          <Button grow icon="phone" label={t('visit.call')} onPress={() => open(`tel:${whatsappNumber}`)} />
        )}
      </Inline>
    </Plate>
  );
});

export const ClientFacts = memo(function ClientFacts(): ReactNode {
  const { t, format } = useLanguage();
  const taskId = useTaskId();
  const { name, contractNo, whatsappNumber } = useTaskValue(({ file }) => file.client);
  return (
    <Section title={t('visit.client')}>
      <Plate>
        <Text strong selectable>
          {name}
        </Text>
        <Inline wrap gap="gutter">
          {contractNo !== '' && <Fact label={t('preview.contract')} value={format.code(contractNo)} />}
          {whatsappNumber !== null && <Fact label={t('visit.phone')} value={format.code(whatsappNumber)} />}
        </Inline>
        <Fact label={t('visit.task')} value={format.code(taskId)} />
      </Plate>
    </Section>
  );
});
