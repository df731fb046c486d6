import type { TaskView } from '@emt/client';
import { collections } from '@emt/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Screen } from '../../design';
import { useClient, useLanguage, useLive, valueOf } from '../../hooks';
import { awaitsDecision } from '../approvals/queue';
import { ReportPdfButton } from '../report/report-pdf-button';
import { ReportWork, useReport } from '../report/report-view';
import { OnceRead } from '../sync/once-read';
import { NothingOpen } from '../tasks/nothing-open';
import { Gradually } from '../visit/pacing';
import { Decision, type OnNext } from './decision';
import { Deliveries } from './deliveries';
import { LateEvidence } from './late-evidence';
import { Presence } from './presence';
import { Site } from './site';
import { Standing } from './standing';
import { StatusHistory } from './status-history';

/** A task in any status, to be read and decided on. It fills a screen of its own, or the pane beside a list. */
export function Review({ taskId, onNext }: { taskId: string | undefined; onNext?: OnNext }): ReactNode {
  return taskId === undefined ? <NothingOpen /> : <ReviewOf key={taskId} taskId={taskId} onNext={onNext} />;
}

function ReviewOf({ taskId, onNext }: { taskId: string; onNext?: OnNext }): ReactNode {
  const client = useClient();
  const { t } = useLanguage();
  const onPhone = useLive(client.task(taskId));
  const read = useQuery({
    queryKey: ['task', taskId],
    queryFn: () => valueOf(client.online.readTask(taskId)),
    enabled: !onPhone,
  });
  const view = onPhone ?? read.data;
  return view ? (
    <Evidence view={view} onNext={onNext} />
  ) : (
    <Screen title={t('review.title')}>
      <OnceRead read={read} />
    </Screen>
  );
}

function Evidence({ view, onNext }: { view: TaskView; onNext?: OnNext }): ReactNode {
  const { file, actor, sync } = view;
  const report = useReport(file);
  const begun =
    report.emergency !== null || collections.some((name) => name !== 'holds' && file[name].length > 0);
  return (
    <Screen
      title={report.client.name}
      footer={awaitsDecision(view) && <Decision view={view} onNext={onNext} />}
    >
      <Standing view={view} />
      {begun && <ReportWork report={report} />}
      <Gradually>
        <Presence file={file} />
        <LateEvidence file={file} />
        <Site file={file} />
        <ReportPdfButton file={file} sync={sync} />
        <StatusHistory file={file} />
        {actor.supervises && <Deliveries file={file} />}
      </Gradually>
    </Screen>
  );
}
