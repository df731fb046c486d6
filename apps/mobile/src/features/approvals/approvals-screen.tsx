import { useMemo, useState, type ReactNode } from 'react';
import { EmptyState, IconButton, List, Screen, Split, useIsWide } from '../../design';
import { useClient, useLanguage, useLiveInView, useToggled } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { Review } from '../review/review';
import { OnceLoaded } from '../sync/once-loaded';
import { useSyncNow } from '../sync/sync-now';
import { SyncStrips } from '../sync/sync-strips';
import { idOf } from '../tasks/task-files';
import { ApproveTogether } from './approve-together';
import { queueOf } from './queue';
import { SubmissionRow } from './submission-row';

export function ApprovalsScreen(): ReactNode {
  const { t } = useLanguage();
  const navigation = useAppNavigation();
  const wide = useIsWide();
  const syncNow = useSyncNow();
  const views = useLiveInView(useClient().tasks);
  const queue = useMemo(() => queueOf(views), [views]);
  const [unticked, toggleTick] = useToggled();
  // Held in state, so that a graver task's arrival never swaps the one that is being read.
  const [openId, setOpenId] = useState<string>();
  if (wide && openId === undefined && queue[0]) setOpenId(queue[0].id);

  const clean = queue.filter((submission) => submission.clean);
  const sections = [
    {
      key: 'exceptions',
      title: t('approvals.exceptions'),
      items: queue.filter((submission) => !submission.clean),
    },
    { key: 'clean', title: t('approvals.clean'), items: clean },
  ];

  return (
    <Split detail={<Review taskId={openId} onNext={setOpenId} />}>
      <Screen
        title={t('tab.Approvals')}
        scroll={false}
        actions={<IconButton color="indicator" {...syncNow} />}
        top={<SyncStrips />}
        footer={
          clean.length > 0 && <ApproveTogether taskIds={clean.map(idOf).filter((id) => !unticked.has(id))} />
        }
      >
        <List
          sections={sections}
          keyOf={idOf}
          refresh={syncNow}
          renderItem={(submission) => (
            <SubmissionRow
              submission={submission}
              selected={wide && submission.id === openId}
              onOpen={() =>
                wide
                  ? setOpenId(submission.id)
                  : navigation.navigate('Review', { taskId: submission.id, inQueue: true })
              }
              ticked={!unticked.has(submission.id)}
              onTick={() => toggleTick(submission.id)}
            />
          )}
          empty={
            <OnceLoaded>
              <EmptyState
                icon="badge-check"
                tone="good"
                title={t('approvals.none')}
                detail={t('approvals.noneDetail')}
              />
            </OnceLoaded>
          }
        />
      </Screen>
    </Split>
  );
}
