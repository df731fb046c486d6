import type { Result, TaskView } from '@emt/client';
import { checkMover, checkReady, filesNotReceived, type StatusDetails } from '@emt/domain';
import type { ReactNode } from 'react';
import { Button, Inline, showToast, useConfirm } from '../../design';
import { describeFailure, useClient, useCommand, useLanguage, useLive } from '../../hooks';
import { awaitsDecision, nextAfter, queueOf } from '../approvals/queue';
import { useSettled } from '../visit/settled';
import { ReturnButton } from './return-button';

/** Takes the task to open after a decision, or undefined when none is left. */
export type OnNext = (taskId: string | undefined) => void;

export function Decision({ view: { file, actor }, onNext }: { view: TaskView; onNext?: OnNext }): ReactNode {
  const client = useClient();
  const { t } = useLanguage();
  const confirm = useConfirm();
  const { run, busy } = useCommand();
  // The next task's button appears under the same finger, and a double tap must not approve it unread.
  const settled = useSettled();
  const othersWait = useLive(client.tasks).some((view) => view.file.id !== file.id && awaitsDecision(view));
  const refusal =
    checkMover(file, 'approve', actor) ?? checkReady(file, 'approve', { withoutMissingFiles: true });

  async function decide(action: 'approve' | 'return', details: StatusDetails): Promise<Result> {
    const nextId = nextAfter(queueOf(client.tasks.get()), file.id);
    const result = await client.work.changeStatus(file.id, action, details);
    if (result.ok) {
      showToast({ tone: 'good', title: t(`review.${action}.done`, { name: file.client.name }) });
      onNext?.(nextId);
    }
    return result;
  }

  async function approve(): Promise<void> {
    const count = filesNotReceived(file).length;
    const question = {
      title: t('review.filesMissing', { count }),
      message: t('review.filesMissingEffect'),
      confirmLabel: t('review.approveWithout'),
    };
    if (count > 0 && !(await confirm(question))) return;
    await run(() => decide('approve', { withoutMissingFiles: count > 0 }));
  }

  return (
    <Inline wrap>
      <ReturnButton file={file} onReturn={(details) => decide('return', details)} />
      <Button
        grow
        kind="main"
        icon="check"
        label={t(onNext && othersWait ? 'review.approveAndNext' : 'review.approve')}
        busy={busy}
        unready={!settled}
        disabledReason={refusal && describeFailure(t, refusal.reason).title}
        onPress={approve}
      />
    </Inline>
  );
}
