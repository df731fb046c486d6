import type { TaskStub } from '@emt/client';
import { agendaOf, type TaskFile } from '@emt/domain';
import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import {
  Badge,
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
  type ListSection,
} from '../../design';
import { useAccount, useClient, useCommand, useLanguage, useLive, useToday } from '../../hooks';
import { useOpenTask } from '../../navigation/open-task';
import { useAppNavigation } from '../../navigation/routes';
import { OnceLoaded } from '../sync/once-loaded';
import { useSyncNow } from '../sync/sync-now';
import { SyncStrips } from '../sync/sync-strips';
import { NoMatches } from './no-matches';
import { NothingOpen } from './nothing-open';
import { matching, taskSearchKey } from './search';
import { idOf, useTaskFiles } from './task-files';
import { TaskPane } from './task-pane';
import { TaskRow } from './task-row';

const segments = ['active', 'completed'] as const;
type Segment = (typeof segments)[number];

const decidedAtMs = (file: TaskFile): number => Date.parse(file.statusChanges.at(-1)?.at ?? file.updatedAt);

function useSections(segment: Segment, query: string): ListSection<TaskFile>[] {
  const { t } = useLanguage();
  const { calendar, startMs } = useToday();
  // A supervisor's day holds only their own work, but what they approve lands among the completed.
  const files = useTaskFiles(segment === 'active' ? 'own' : 'all');
  return useMemo(() => {
    const found = matching(files, query, taskSearchKey);
    if (segment === 'completed') {
      const completed = found.filter((file) => file.status === 'completed');
      return [{ key: segment, items: completed.sort((a, b) => decidedAtMs(b) - decidedAtMs(a)) }];
    }
    return agendaOf(found, calendar, startMs).map(({ group, tasks }) => ({
      key: group,
      title: t(`agenda.${group}`),
      items: tasks,
    }));
  }, [files, query, segment, calendar, startMs, t]);
}

export function TasksScreen(): ReactNode {
  const { t } = useLanguage();
  const navigation = useAppNavigation();
  const openTask = useOpenTask();
  const syncNow = useSyncNow();
  const stubs = useLive(useClient().stubs);
  const [segment, setSegment] = useState<Segment>('active');
  /** Null while the search bar is closed. */
  const [typed, setTyped] = useState<string | null>(null);
  const query = useDeferredValue(typed ?? '');
  const sections = useSections(segment, query);
  const wide = useIsWide();
  const [openId, setOpenId] = useState<string>();
  const renderItem = useCallback(
    ({ id }: TaskFile) => (
      <TaskRow taskId={id} selected={wide && id === openId} onOpen={wide ? setOpenId : openTask} />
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
                icon={Search}
                color="indicator"
                label={t('search.open')}
                onPress={() => setTyped('')}
              />
            ) : (
              <IconButton
                icon={X}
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
          keyOf={idOf}
          renderItem={renderItem}
          refresh={syncNow}
          header={
            segment === 'active' &&
            stubs.length > 0 && (
              <Rows>
                {stubs.map((stub) => (
                  <StubRow key={stub.taskId} {...stub} />
                ))}
              </Rows>
            )
          }
          empty={<OnceLoaded>{query.trim() ? <NoMatches /> : <NoTasks segment={segment} />}</OnceLoaded>}
          footer={
            segment === 'completed' && (
              <Rows>
                <Row
                  icon={Archive}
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
        icon={CircleCheck}
        title={t('tasks.noneCompleted')}
        detail={t('tasks.noneCompletedDetail')}
      />
    );
  const seeTeam = {
    label: t('tasks.seeTeam'),
    icon: Users,
    onPress: () => navigation.navigate('Tabs', { screen: 'Team' }),
  };
  return (
    <EmptyState
      icon={CalendarCheck}
      title={t('tasks.none')}
      detail={t('tasks.noneDetail')}
      action={role === 'supervisor' ? seeTeam : undefined}
    />
  );
}

function StubRow({ taskId, clientName, reason }: TaskStub): ReactNode {
  const client = useClient();
  const { t } = useLanguage();
  const { run } = useCommand();
  return (
    <Row
      title={clientName}
      detail={t('stub.detail')}
      end={
        <IconButton
          icon={X}
          color="quiet"
          label={t('common.dismiss')}
          onPress={() => run(() => client.dismissStub(taskId))}
        />
      }
    >
      <Badge tone="caution" icon={reason === 'cancelled' ? Ban : UserX} label={t(`stub.${reason}`)} />
    </Row>
  );
}
