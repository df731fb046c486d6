import type { Printable } from '@emt/client';
import type { ReactNode } from 'react';
import { Button, Section } from '../../design';
import { useLanguage, usePdf } from '../../hooks';
import { useTaskValue } from '../visit/task-scope';

function PrintButton({
  printable,
  name,
}: {
  printable: Exclude<Printable, { kind: 'report' }>;
  name: string;
}): ReactNode {
  const { t } = useLanguage();
  const { open, busy } = usePdf();
  const label = t(`elevator.${printable.kind}`);
  return (
    <Button
      icon={printable.kind === 'logbook' ? 'book-open' : 'qr-code'}
      label={label}
      busy={busy}
      onPress={() => open(printable, `${name} ${label}`)}
    />
  );
}

/** What a supervisor can print for an elevator. */
export function Printables({ elevatorId, label }: { elevatorId: string; label: string }): ReactNode {
  const { t } = useLanguage();
  const client = useTaskValue(({ file }) => file.client);
  return (
    <Section title={t('elevator.print')}>
      <PrintButton printable={{ kind: 'logbook', elevatorId }} name={label} />
      <PrintButton printable={{ kind: 'elevator_label', elevatorId }} name={label} />
      <PrintButton printable={{ kind: 'client_labels', clientId: client.id }} name={client.name} />
    </Section>
  );
}
