import type { TaskStub } from '@emt/client';
import { agendaOf, searchKey, type TaskFile } from '@emt/domain';
import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import {
  EmptyState,
  IconButton,
  List,
  Row,
  Rows,
  Screen,
  SearchBar,
  Segments,
  Split,
  useIsWide,
  type Action,
  type ListSection,
} from '../../design';
import { useAccount, useClient, useLanguage, useLive, useToday } from '../../hooks';
import { useOpenTask } from '../../navigation/open-task';
import { useAppNavigation } from '../../navigation/routes';
import { OnceLoaded } from '../sync/once-loaded';
import { useSyncNow } from '../sync/sync-now';
import { SyncStrips } from '../sync/sync-strips';
import { useFirstTab } from './first-tab';
import { NoMatches } from './no-matches';
import { NothingOpen } from './nothing-open';
import { matching, taskSearchKey } from './search';
import { StubRow } from './stub-row';
import { useTaskFiles } from './task-files';
import { TaskPane } from './task-pane';
import { TaskRow } from './task-row';

const segments = ['active', 'completed'] as const;
type Segment = (typeof segments)[number];

type Item = TaskFile | TaskStub;

const keyOf = (item: Item): string => ('id' in item ? item.id : item.taskId);
const decidedAtMs = (file: TaskFile): number => Date.parse(file.statusChanges.at(-1)?.at ?? file.updatedAt);

function useSections(segment: Segment, query: string): ListSection<Item>[] {
  const { t } = useLanguage();
  const { calendar, startMs } = useToday();
  const stubs = useLive(useClient().stubs);
  // A supervisor's day holds only their own work, but what they approve lands among the completed.
  const files = useTaskFiles(segment === 'active' ? 'own' : 'all');
  return useMemo(() => {
    const found = matching(files, query, taskSearchKey);
    if (segment === 'completed') {
      const completed = found.filter((file) => file.status === 'completed');
      return [{ key: segment, items: completed.sort((a, b) => decidedAtMs(b) - decidedAtMs(a)) }];
    }
    const agenda = agendaOf(found, calendar, startMs).map(({ group, tasks }) => ({
      key: group,
      title: t(`agenda.${group}`),
      items: tasks,
    }));
    // However many tasks were taken away, their stubs never push an emergency out of sight.
    const urgent = agenda[0]?.key === 'emergency' ? 1 : 0;
    const takenAway = { key: 'stubs', items: matching(stubs, query, (stub) => searchKey(stub.clientName)) };
    return [...agenda.slice(0, urgent), takenAway, ...agenda.slice(urgent)];
  }, [files, stubs, query, segment, calendar, startMs, t]);
}

export function TasksScreen(): ReactNode {
  const { t } = useLanguage();
  const navigation = useAppNavigation();
  const openTask = useOpenTask();
  const syncNow = useSyncNow();
  useFirstTab();
  const [segment, setSegment] = useState<Segment>('active');
  /** Null while the search bar is closed. */
  const [typed, setTyped] = useState<string | null>(null);
  const query = useDeferredValue(typed ?? '');
  const sections = useSections(segment, query);
  const wide = useIsWide();
  const [openId, setOpenId] = useState<string>();
  const renderItem = useCallback(
    (item: Item) =>
      'id' in item ? (
        <TaskRow
          taskId={item.id}
          selected={wide && item.id === openId}
          onOpen={wide ? setOpenId : openTask}
        />
      ) : (
        <StubRow {...item} />
      ),
    [wide, openId, openTask],
  );

  return (
    <Split
      detail={openId === undefined ? <NothingOpen /> : <TaskPane taskId={openId} onSwitch={setOpenId} />}
    >
      <Screen
        title={t('tab.Tasks')}
        scroll={false}
        actions={
          <>
            {typed === null ? (
              <IconButton
                icon="search"
                color="indicator"
                label={t('search.open')}
                onPress={() => setTyped('')}
              />
            ) : (
              <IconButton
                icon="x"
                color="indicator"
                label={t('search.close')}
                onPress={() => setTyped(null)}
              />
            )}
            <IconButton color="indicator" {...syncNow} />
          </>
        }
        top={
          <>
            {typed !== null && (
              <SearchBar autoFocus label={t('tasks.search')} value={typed} onChangeText={setTyped} />
            )}
            <Segments
              options={segments.map((value) => ({ value, label: t(`tasks.${value}`) }))}
              value={segment}
              onChange={setSegment}
            />
            <SyncStrips />
          </>
        }
      >
        <List
          key={segment}
          query={query}
          sections={sections}
          keyOf={keyOf}
          renderItem={renderItem}
          refresh={syncNow}
          empty={<OnceLoaded>{query.trim() ? <NoMatches /> : <NoTasks segment={segment} />}</OnceLoaded>}
          footer={
            segment === 'completed' && (
              <Rows>
                <Row
                  icon="archive"
                  title={t('archive.title')}
                  detail={t('archive.detail')}
                  onPress={() => navigation.navigate('Archive', { query })}
                />
              </Rows>
            )
          }
        />
      </Screen>
    </Split>
  );
}

function NoTasks({ segment }: { segment: Segment }): ReactNode {
  const { t } = useLanguage();
  const navigation = useAppNavigation();
  const { role } = useAccount().employee;
  if (segment === 'completed')
    return (
      <EmptyState
        icon="circle-check"
        title={t('tasks.noneCompleted')}
        detail={t('tasks.noneCompletedDetail')}
      />
    );
  const seeTeam: Action = {
    label: t('tasks.seeTeam'),
    icon: 'users',
    onPress: () => navigation.navigate('Tabs', { screen: 'Team' }),
  };
  return (
    <EmptyState
      icon="calendar-check"
      title={t('tasks.none')}
      detail={t('tasks.noneDetail')}
      action={role === 'supervisor' ? seeTeam : undefined}
    />
  );
}
