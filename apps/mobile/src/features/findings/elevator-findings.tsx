import { openFindings, severities, type Finding } from '@emt/domain';
import type { ReactNode } from 'react';
import { Button, IconButton, Inline, Rows, Section, Text } from '../../design';
import { useClient, useCommand, useLanguage } from '../../hooks';
import { useRemove } from '../visit/remove';
import { useEditable, useTask, useWorkBarred } from '../visit/task-scope';
import { FindingFacts } from './finding-facts';

const gravestFirst = (a: Finding, b: Finding): number =>
  severities.indexOf(b.severity) - severities.indexOf(a.severity);

/** An elevator's open findings, from this task and earlier ones, and those that this task fixed. */
export function ElevatorFindings({ elevatorId }: { elevatorId: string }): ReactNode {
  const { work } = useClient();
  const { t } = useLanguage();
  const { file } = useTask();
  const editable = useEditable();
  const barred = useWorkBarred();
  const remove = useRemove('finding');
  const { run } = useCommand();
  const open = openFindings(file)
    .filter((finding) => finding.elevatorId === elevatorId)
    .sort(gravestFirst);
  const repairs = file.repairs.filter(({ finding }) => finding.elevatorId === elevatorId);
  // A completed task carries no history, so it cannot vouch that nothing is open.
  const known = open.length > 0 || file.status !== 'completed';

  const actionsFor = ({ id, taskId, answer }: Finding): ReactNode => (
    <Inline>
      <Button
        grow
        icon="check"
        label={t('findings.markFixed')}
        disabledReason={barred}
        onPress={() => run(() => work.record(file.id, 'repair', { findingId: id }))}
      />
      {taskId === file.id && !answer && (
        <IconButton
          icon="trash"
          color="quiet"
          label={t('common.delete')}
          onPress={() => remove(id, t('findings.delete'))}
        />
      )}
    </Inline>
  );

  return (
    <>
      {known && (
        <Section title={t('findings.open')}>
          {open.length === 0 && <Text color="quiet">{t('findings.none')}</Text>}
          {open.map((finding) => (
            <Rows key={finding.id}>
              <FindingFacts finding={finding} fixed={false} media={file.media}>
                {editable && actionsFor(finding)}
              </FindingFacts>
            </Rows>
          ))}
        </Section>
      )}
      {repairs.length > 0 && (
        <Section title={t('findings.fixedNow')}>
          <Rows>
            {repairs.map(({ id, finding }) => (
              <FindingFacts key={id} finding={finding} fixed media={file.media}>
                {editable && (
                  <Button
                    icon="undo-2"
                    label={t('findings.reopen')}
                    onPress={() => run(() => work.remove(file.id, 'repair', id))}
                  />
                )}
              </FindingFacts>
            ))}
          </Rows>
        </Section>
      )}
    </>
  );
}
