import { labelIn, nameOf, templateOf, type Entity, type TaskFile } from '@emt/domain';
import type { ReactNode } from 'react';
import { Row, Rows, Section, Text } from '../../design';
import { useLanguage, type Wording } from '../../hooks';
import { answerText } from '../checklist/wording';
import { Gallery } from '../media/gallery';

interface LateRecord {
  entity: Entity;
  by: string;
  content: string;
}

function lateRecordsOf(file: TaskFile, wording: Wording): LateRecord[] {
  const { t, format, language } = wording;
  const late = <Kept extends { late: boolean; by: string }>(
    entity: Entity,
    rows: Kept[],
    say: (row: Kept) => string[],
  ): LateRecord[] =>
    rows
      .filter((row) => row.late)
      .map((row) => ({ entity, by: row.by, content: say(row).filter(Boolean).join('\n') }));
  const elevator = (id: string | null): string => file.elevators.find((each) => each.id === id)?.label ?? '';

  return [
    ...late('visit', file.visits, (visit) => [format.dateTime(visit.arriveAt)]),
    ...late(
      'visit',
      file.visits.map((visit) => ({ ...visit, late: visit.departLate })),
      ({ departAt }) => [departAt ? format.dateTime(departAt) : ''],
    ),
    ...late('scan', file.scans, (scan) => [elevator(scan.elevatorId), format.dateTime(scan.scannedAt)]),
    ...late('answer', file.answers, ({ elevatorId, itemKey, value }) => {
      const item = templateOf(file)?.items.find(({ key }) => key === itemKey);
      return [
        elevator(elevatorId),
        labelIn(item?.label ?? {}, language),
        answerText(item ?? {}, value, wording),
      ];
    }),
    ...late('workNote', file.workNotes, (note) => [note.text]),
    ...late('finding', file.findings, ({ elevatorId, severity, component, note }) => [
      elevator(elevatorId),
      t(`severity.${severity}`),
      component ? t(`component.${component}`) : '',
      note,
    ]),
    ...late('repair', file.repairs, ({ finding }) => [elevator(finding.elevatorId), finding.note]),
    ...late('serviceState', file.serviceStates, (state) => [
      elevator(state.elevatorId),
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
  const media = file.media.filter((item) => item.late || item.fileLate);
  if (records.length + media.length === 0) return null;
  return (
    <Section title={t('review.late')}>
      {records.length > 0 && (
        <Rows>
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
