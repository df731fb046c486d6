import type { TaskView } from '@emt/client';
import { activeHold, exceptionsOf, isFrozen, subjectOf, timeOnSiteMs } from '@emt/domain';
import type { ReactNode } from 'react';
import { Badges, Banner, Row, Rows, Text } from '../../design';
import { useLanguage } from '../../hooks';
import { exceptionLooks } from '../approvals/exception-looks';
import { Gallery } from '../media/gallery';
import { ConditionBadges, StatusBadge, SyncBadge, VisitTypeBadge } from '../tasks/task-badges';

/** Who has the task, where it stands, and why it needs a supervisor's eyes. */
export function Standing({ view: { file, sync } }: { view: TaskView }): ReactNode {
  const { t, format } = useLanguage();
  const { technicianName, visitType, scheduledAt } = subjectOf(file);
  const hold = activeHold(file);
  const onSiteMs = timeOnSiteMs(file);
  // A visit that is still going on is not a short one.
  const exceptions = exceptionsOf(file).filter((exception) => exception !== 'short_visit' || isFrozen(file));

  return (
    <>
      <Rows>
        <Row title={technicianName} detail={`${format.dateTime(scheduledAt)}\n${format.code(file.id)}`}>
          {onSiteMs > 0 && (
            <Text variant="caption" color="quiet">
              {t('review.onSite', { count: Math.max(1, Math.round(onSiteMs / 60_000)) })}
            </Text>
          )}
          <Badges>
            <VisitTypeBadge visitType={visitType} />
            <StatusBadge status={file.status} />
            {!hold && <ConditionBadges file={file} />}
            {sync !== 'sent' && <SyncBadge sync={sync} />}
          </Badges>
        </Row>
        {exceptions.map((exception) => (
          <Row
            key={exception}
            {...exceptionLooks[exception]}
            title={t(`exception.${exception}`)}
            detail={t(`exception.${exception}.why`)}
          >
            {exception === 'reused_photo' && <Gallery items={file.media.filter((item) => item.reused)} />}
          </Row>
        ))}
      </Rows>
      {hold && (
        <Banner
          tone="caution"
          icon="circle-pause"
          title={t(`holdReason.${hold.reason}`)}
          detail={`${hold.note}\n${format.dateTime(hold.at)}`.trim()}
        />
      )}
    </>
  );
}
