import { useState, type ReactNode } from 'react';
import { HeaderButton, Screen, Segments, Split, useIsWide } from '../../design';
import { useLanguage } from '../../hooks';
import { useOpenTask } from '../../navigation/open-task';
import { useAppNavigation } from '../../navigation/routes';
import { Review } from '../review/review';
import { OnceLoaded } from '../sync/once-loaded';
import { SyncStrips } from '../sync/sync-strips';
import { useTaskFiles } from '../tasks/task-files';
import { TaskRow } from '../tasks/task-row';
import { MemberList } from './member-list';
import { TodayList } from './today-list';

const segments = ['today', 'members'] as const;

export function TeamScreen(): ReactNode {
  const { t } = useLanguage();
  const navigation = useAppNavigation();
  const wide = useIsWide();
  const openTask = useOpenTask();
  const files = useTaskFiles('team');
  const [segment, setSegment] = useState<(typeof segments)[number]>('today');
  const [openId, setOpenId] = useState<string>();
  const TeamList = segment === 'today' ? TodayList : MemberList;

  return (
    <Split detail={<Review taskId={openId} />}>
      <Screen
        title={t('tab.Team')}
        scroll={false}
        actions={
          <HeaderButton
            icon="smartphone"
            label={t('devices.title')}
            onPress={() => navigation.navigate('Devices')}
          />
        }
        top={
          <>
            <Segments
              options={segments.map((value) => ({ value, label: t(`team.${value}`) }))}
              value={segment}
              onChange={setSegment}
            />
            <SyncStrips />
          </>
        }
      >
        <OnceLoaded>
          <TeamList
            files={files}
            renderTask={({ id }) => (
              <TaskRow
                taskId={id}
                underName={segment === 'members'}
                selected={wide && id === openId}
                onOpen={wide ? setOpenId : openTask}
              />
            )}
          />
        </OnceLoaded>
      </Screen>
    </Split>
  );
}
