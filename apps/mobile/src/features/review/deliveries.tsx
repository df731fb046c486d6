import type { Delivery, TaskFile } from '@emt/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Badge, Badges, Banner, Button, Row, Rows, Section, Stack, Text, type BadgeLook } from '../../design';
import { describeFailure, useClient, useCommand, useLanguage, valueOf } from '../../hooks';

export const deliveryLooks: Record<Delivery['state'], BadgeLook> = {
  pending: { icon: 'clock', tone: 'quiet' },
  sent: { icon: 'check', tone: 'good' },
  delivered: { icon: 'check-check', tone: 'good' },
  read: { icon: 'eye', tone: 'good' },
  failed: { icon: 'circle-x', tone: 'caution' },
};

interface DeliveryRowProps {
  file: TaskFile;
  delivery: Delivery;
  onResent: () => unknown;
}

function DeliveryRow({ file, delivery, onResent }: DeliveryRowProps): ReactNode {
  const client = useClient();
  const { t, format } = useLanguage();
  const { run, busy } = useCommand();
  const { id, kind, audience, recipient, state, failure, statusChangeId } = delivery;
  const change = kind === 'status' && file.statusChanges.find((each) => each.id === statusChangeId);

  return (
    <Row
      title={`${t(`delivery.to.${audience}`)} · ${change ? t(`status.${change.to}`) : t(`delivery.of.${kind}`)}`}
    >
      <Badges>
        <Badge {...deliveryLooks[state]} label={t(`delivery.${state}`)} />
        <Badge bare label={format.code(recipient)} />
      </Badges>
      {state === 'failed' && (
        <Stack>
          {failure && <Text variant="caption">{t(`delivery.because.${failure.cause}`)}</Text>}
          {failure && failure.metaCode !== null && (
            <Text variant="caption" color="quiet">
              {t('delivery.metaCode', { code: format.code(String(failure.metaCode)) })}
            </Text>
          )}
          <Button
            icon="send"
            label={t('delivery.resend')}
            busy={busy}
            onPress={() => run(() => client.online.resendDelivery(id)).then(onResent)}
          />
        </Stack>
      )}
    </Row>
  );
}

/** What became of each WhatsApp message. Only the gateway knows, so this is read online. */
export function Deliveries({ file }: { file: TaskFile }): ReactNode {
  const client = useClient();
  const { t } = useLanguage();
  const { data, error, refetch } = useQuery({
    queryKey: ['deliveries', file.id],
    queryFn: () => valueOf(client.online.deliveries(file.id)),
    refetchInterval: 5000,
    subscribed: useIsFocused(),
  });
  if (!error && !data?.length) return null;

  return (
    <Section title={t('delivery.title')}>
      {error ? (
        <Banner tone="quiet" title={describeFailure(t, error.reason).title} />
      ) : (
        <Rows>
          {data.map((delivery) => (
            <DeliveryRow key={delivery.id} file={file} delivery={delivery} onResent={() => refetch()} />
          ))}
        </Rows>
      )}
    </Section>
  );
}
