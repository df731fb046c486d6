import { buildReport, type Report, type ReportStop, type TaskFile } from '@emt/domain';
import { useMemo, type ReactNode } from 'react';
import { Badge, Badges, Fact, Plate, Row, Rows, Section, Stack, Text } from '../../design';
import { useAccount, useLanguage } from '../../hooks';
import { Moments } from '../emergency/moments';
import { BeforeAndAfter } from '../media/gallery';
import { PartRow } from '../parts/part-row';
import { SignaturePlate } from '../signature/signature-ink';
import { ReportElevators } from './report-elevators';

// Each view here gives one or more sections, to be placed straight in a screen's column.

interface ReportProps {
  report: Report;
}

export function useReport(file: TaskFile): Report {
  const { company } = useAccount();
  return useMemo(() => buildReport(file, company), [file, company]);
}

function ReportSubject({ report }: ReportProps): ReactNode {
  const { t, format } = useLanguage();
  const { client, approval } = report;
  return (
    <Plate>
      <Stack gap="none">
        <Text variant="heading">{client.name}</Text>
        <Text color="quiet">{client.address}</Text>
        <Badges>
          {approval ? (
            <Badge icon="stamp" tone="good" label={t('preview.approved')} />
          ) : (
            <Badge icon="file-pen" label={t('preview.draft')} />
          )}
          <Badge label={t(`visitType.${report.visitType}`)} />
        </Badges>
      </Stack>
      {client.contractNo !== '' && (
        <Fact label={t('preview.contract')} value={format.code(client.contractNo)} />
      )}
      <Fact label={t('role.technician')} value={report.technicianName} />
      {approval && (
        <Fact
          label={t('preview.approvedBy')}
          value={`${approval.supervisorName}\n${format.dateTime(approval.at)}`}
        />
      )}
    </Plate>
  );
}

function Stop({ kind, at, position }: ReportStop & { kind: 'arrival' | 'departure' }): ReactNode {
  const { t, format } = useLanguage();
  return (
    <Row
      icon={kind === 'arrival' ? 'log-in' : 'log-out'}
      title={t(`preview.${kind}`)}
      detail={format.dateTime(at)}
    >
      <Text variant="caption" color="quiet" selectable>
        {position ? format.coordinates(position) : t('preview.noPosition')}
      </Text>
    </Row>
  );
}

function ReportVisits({ report }: ReportProps): ReactNode {
  const { t } = useLanguage();
  if (report.visits.length === 0) return null;
  return (
    <Section title={t('preview.onSite')}>
      {report.visits.map(({ technicianName, arrival, departure }, index) => (
        <Rows key={index}>
          {technicianName !== report.technicianName && <Row title={technicianName} />}
          <Stop kind="arrival" {...arrival} />
          {departure && <Stop kind="departure" {...departure} />}
        </Rows>
      ))}
    </Section>
  );
}

/** What was done: the pictures, the work note, each elevator, an emergency's times, the parts and the signature. */
export function ReportWork({ report }: ReportProps): ReactNode {
  const { t } = useLanguage();
  const { workNotes, emergency, parts, signature } = report;
  return (
    <>
      <BeforeAndAfter items={report.media} />
      {workNotes.length > 0 && (
        <Section title={t('preview.workNote')}>
          <Plate>
            {workNotes.map((note, index) => (
              <Fact key={index} label={note.technicianName} value={note.text} />
            ))}
          </Plate>
        </Section>
      )}
      <ReportElevators report={report} />
      {emergency && (
        <Section title={t('preview.responseTimes')}>
          <Plate>
            <Moments times={emergency} />
          </Plate>
        </Section>
      )}
      {parts.length > 0 && (
        <Section title={t('parts.title')}>
          <Rows>
            {parts.map((part, index) => (
              <PartRow key={index} part={part} elevators={report.elevators} />
            ))}
          </Rows>
        </Section>
      )}
      {signature && (
        <Section title={t('signature.title')}>
          <SignaturePlate {...signature} />
        </Section>
      )}
    </>
  );
}

/** All that the client will read. */
export function ReportView({ report }: ReportProps): ReactNode {
  return (
    <>
      <ReportSubject report={report} />
      <ReportWork report={report} />
      <ReportVisits report={report} />
    </>
  );
}
