import type { ReactNode } from 'react';
import { Button, showToast, useConfirm } from '../../design';
import { useClient, useCommand, useLanguage } from '../../hooks';
import { approveClean } from './queue';

export function ApproveTogether({ taskIds }: { taskIds: readonly string[] }): ReactNode {
  const client = useClient();
  const { t } = useLanguage();
  const confirm = useConfirm();
  const { run, busy } = useCommand();
  const count = taskIds.length;
  const label = t('approvals.approveClean', { count });

  async function approve(): Promise<void> {
    if (!(await confirm({ title: label, message: t('approvals.seals'), confirmLabel: t('review.approve') })))
      return;
    await run(async () => {
      const result = await approveClean(client, taskIds);
      if (result.ok) showToast({ tone: 'good', title: t('approvals.approved', { count: result.value }) });
      return result;
    });
  }

  return (
    <Button
      kind="main"
      icon="check-check"
      label={label}
      busy={busy}
      disabledReason={count === 0 ? t('approvals.tickOne') : null}
      onPress={approve}
    />
  );
}
