import { labelIn, nameOf, templateOf, type Entity, type TaskFile } from '@emt/domain';
import { answerText } from '@emt/i18n';
import type { ReactNode } from 'react';
import { Row, Rows, Section, Text } from '../../design';
import { useLanguage, type Wording } from '../../hooks';
import { FindingFacts } from '../findings/finding-facts';
import { Gallery } from '../media/gallery';

interface LateRecord {
  entity: Entity;
  by: string;
  content: string;
}

const labelOf = (file: TaskFile, elevatorId: string | null): string =>
  file.elevators.find(({ id }) => id === elevatorId)?.label ?? '';

function lateRecordsOf(file: TaskFile, wording: Wording): LateRecord[] {
  const { t, format, language } = wording;
  const late = <Kept extends { late: boolean; by: string }>(
    entity: Entity,
    rows: Kept[],
    say: (row: Kept) => string[],
  ): LateRecord[] =>
    rows
      .filter((row) => row.late)
      .map((row) => ({ entity, by: row.by, content: say(row).filter(Boolean).join(' – ') }));

  return [
    ...late('visit', file.visits, (visit) => [format.dateTime(visit.arriveAt)]),
    ...late(
      'visit',
      file.visits.map((visit) => ({ ...visit, late: visit.departLate })),
      ({ departAt }) => [departAt ? format.dateTime(departAt) : ''],
    ),
    ...late('scan', file.scans, (scan) => [labelOf(file, scan.elevatorId), format.dateTime(scan.scannedAt)]),
    ...late('answer', file.answers, ({ elevatorId, itemKey, value }) => {
      const item = templateOf(file)?.items.find(({ key }) => key === itemKey);
      return [
        labelOf(file, elevatorId),
        labelIn(item?.label ?? {}, language),
        answerText(item ?? {}, value, wording),
      ];
    }),
    ...late('workNote', file.workNotes, (note) => [note.text]),
    ...late('repair', file.repairs, ({ finding }) => [labelOf(file, finding.elevatorId), finding.note]),
    ...late('serviceState', file.serviceStates, (state) => [
      labelOf(file, state.elevatorId),
      t(state.outOfService ? 'exception.out_of_service' : 'moment.restoredAt'),
    ]),
    ...late('hold', file.holds, (hold) => [t(`holdReason.${hold.reason}`), hold.note]),
    ...late('milestone', file.milestones, ({ kind, at }) => [t(`moment.${kind}At`), format.dateTime(at)]),
    ...late('part', file.parts, (part) => [part.name, format.number(part.quantity)]),
    ...late('signature', file.signatures, (signature) => [signature.name]),
  ];
}

/** What arrived while the report was frozen, and is kept beside it. */
export function LateEvidence({ file }: { file: TaskFile }): ReactNode {
  const wording = useLanguage();
  const { t } = wording;
  const records = lateRecordsOf(file, wording);
  const findings = file.findings.filter((finding) => finding.late);
  const media = file.media.filter((item) => item.late || item.fileLate);
  if (records.length + findings.length + media.length === 0) return null;
  return (
    <Section title={t('review.late')}>
      {records.length + findings.length > 0 && (
        <Rows>
          {findings.map((finding) => (
            <FindingFacts key={finding.id} finding={finding} fixed={false} media={[]}>
              <Text>{labelOf(file, finding.elevatorId)}</Text>
            </FindingFacts>
          ))}
          {records.map(({ entity, by, content }, index) => (
            <Row key={index} title={t(`entity.${entity}`)} detail={nameOf(file, by)}>
              <Text selectable>{content}</Text>
            </Row>
          ))}
        </Rows>
      )}
      <Gallery items={media} />
    </Section>
  );
}
