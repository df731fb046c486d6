import type { Result } from '@emt/client';
import { buildReport, checkReady, isFrozen } from '@emt/domain';
import { useRef, type ReactNode } from 'react';
import { Button, Screen } from '../../design';
import { describeFailure, useAccount, useClient, useCommand, useLanguage } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { RestoreReminder } from '../emergency/restore-reminder';
import { WorkNote } from '../task-detail/work-note';
import type { Autosave } from '../visit/autosave';
import { useSettled } from '../visit/settled';
import { useEditable, useTask, useTaskValue } from '../visit/task-scope';
import { MissingList } from './missing-list';
import { ReportPdfButton } from './report-pdf-button';
import { ReportView } from './report-view';

export function ReportScreen({ navigation }: ScreenProps<'Report'>): ReactNode {
  const { work } = useClient();
  const { t } = useLanguage();
  const { company } = useAccount();
  const { file, sync } = useTask();
  const editable = useEditable();
  const { run, busy } = useCommand();
  const settled = useSettled();
  const flushNote = useRef<Autosave['flush']>(null);
  const refusal = editable ? checkReady(file, 'submit') : null;
  const report = useTaskValue((view) => {
    // Until it is submitted, the technician's own note is shown as a field instead.
    const workNotes = view.file.workNotes.filter(({ by }) => !editable || by !== view.actor.id);
    return buildReport({ ...view.file, workNotes }, company);
  });

  async function submit(): Promise<Result> {
    // A frozen report could no longer take the note.
    if ((await flushNote.current?.()) === 'failed') return { ok: false, reason: 'not_saved' };
    // Someone who did all the work without tapping "Start work" has plainly started it.
    const started = file.status === 'assigned' ? await work.changeStatus(file.id, 'start') : null;
    const result = started?.ok === false ? started : await work.changeStatus(file.id, 'submit');
    if (result.ok && navigation.isFocused()) {
      const { routes, index } = navigation.getState();
      navigation.pop(index - routes.findLastIndex(({ name }) => name === 'Task' || name === 'Tabs'));
    }
    return result;
  }

  return (
    <Screen
      title={t(isFrozen(file) ? 'preview.report' : 'preview.title')}
      footer={
        editable && (
          <Button
            kind="main"
            icon="send"
            label={t('preview.submit')}
            busy={busy}
            unready={!settled}
            disabledReason={refusal && describeFailure(t, refusal.reason).title}
            onPress={() => run(submit)}
          />
        )
      }
    >
      {editable ? (
        <>
          <MissingList />
          <RestoreReminder />
          <WorkNote flushRef={flushNote} />
        </>
      ) : (
        <ReportPdfButton file={file} sync={sync} />
      )}
      <ReportView report={report} />
      {editable && <ReportPdfButton file={file} sync={sync} />}
    </Screen>
  );
}
