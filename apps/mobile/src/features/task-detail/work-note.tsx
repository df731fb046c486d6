import { limits, onTime } from '@emt/domain';
import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { Plate, Section, Text } from '../../design';
import { useClient, useLanguage } from '../../hooks';
import { AutosavedField, useAutosave, type Autosave } from '../visit/autosave';
import { useEditable, useTaskId, useTaskValue } from '../visit/task-scope';

interface WorkNoteProps {
  /** Is given the function that saves at once whatever was typed since the last pause. */
  flushRef?: Ref<Autosave['flush']>;
}

export function WorkNote({ flushRef }: WorkNoteProps): ReactNode {
  const { work } = useClient();
  const { t } = useLanguage();
  const taskId = useTaskId();
  const editable = useEditable();
  const stored = useTaskValue(
    ({ file }) => onTime(file.workNotes).find(({ by }) => by === file.assigneeId)?.text ?? '',
  );
  const autosave = useAutosave({
    path: ['workNote'],
    stored,
    agrees: (text) => text === stored,
    save: (text) => work.record(taskId, 'workNote', { text }),
  });
  useImperativeHandle(flushRef, () => autosave.flush);
  if (!editable && stored === '') return null;

  return (
    <Section title={t('preview.workNote')}>
      {editable ? (
        <AutosavedField
          autosave={autosave}
          label={t('preview.workNote')}
          labelHidden
          hint={t('visit.workNoteHint')}
          multiline
          maxLength={limits.noteChars}
        />
      ) : (
        <Plate>
          <Text selectable>{stored}</Text>
        </Plate>
      )}
    </Section>
  );
}
