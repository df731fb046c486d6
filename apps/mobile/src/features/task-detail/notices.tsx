import type { TaskView } from '@emt/client';
import { actionOf, activeHold, checkAssignee, nameOf } from '@emt/domain';
import type { ComponentProps, ReactNode } from 'react';
import { Banner } from '../../design';
import { describeFailure, useLanguage, type Wording } from '../../hooks';
import { leadingStep, nextStep } from '../visit/progress';
import type { Steps } from '../visit/steps';
import { useEditable, useTask } from '../visit/task-scope';

const lines = (...texts: (string | null)[]): string => texts.filter(Boolean).join('\n');

function standingOf({ file, actor, sync }: TaskView, { t }: Wording): ComponentProps<typeof Banner> | null {
  const refusal = checkAssignee(file, actor);
  const change = file.statusChanges.at(-1);
  if (file.status === 'completed') return { tone: 'good', title: t('visit.completed') };
  if (refusal) return { tone: 'caution', ...describeFailure(t, refusal.reason) };
  if (file.status === 'awaiting_approval')
    return sync === 'saved'
      ? {
          tone: 'caution',
          icon: 'cloud-upload',
          title: t('visit.submitted'),
          detail: t('visit.submittedUnsent'),
        }
      : { tone: 'good', title: t('visit.submitted'), detail: t('visit.submittedDetail') };
  if (!change || actionOf(change) !== 'return') return null;
  return {
    tone: 'caution',
    icon: 'undo-2',
    title: t('visit.returned', { name: nameOf(file, change.by) }),
    detail: lines(change.returnReason && t(`returnReason.${change.returnReason}`), change.note),
  };
}

/** What must be read before anything else: that the task is closed, was returned, or is held up. */
export function Notices({ steps }: { steps: Steps }): ReactNode {
  const wording = useLanguage();
  const { t } = wording;
  const view = useTask();
  const editable = useEditable();
  const standing = standingOf(view, wording);
  const hold = activeHold(view.file);
  // While the large button leads away from a task that is held up, the way back into it is offered here.
  const resumes = editable && leadingStep(view.file)?.kind !== nextStep(view.file).kind;
  return (
    <>
      {standing ? <Banner {...standing} /> : !editable && <Banner tone="quiet" title={t('visit.readOnly')} />}
      {hold && (
        <Banner
          tone="caution"
          icon="circle-pause"
          title={t('hold.title')}
          detail={lines(t(`holdReason.${hold.reason}`), hold.note)}
          action={resumes ? steps.next : undefined}
        />
      )}
    </>
  );
}
