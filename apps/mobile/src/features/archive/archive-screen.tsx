import type { ArchivedTask } from '@emt/domain';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Badge, Badges, List, LoadingState, Row, Screen, SearchBar } from '../../design';
import { useClient, useLanguage, valueOf } from '../../hooks';
import { useOpenTask } from '../../navigation/open-task';
import type { ScreenProps } from '../../navigation/routes';
import { OnceRead } from '../sync/once-read';
import { NoMatches } from '../tasks/no-matches';
import { VisitTypeBadge } from '../tasks/task-badges';
import { idOf } from '../tasks/task-files';

const typingPauseMs = 300;

/** Completed tasks of any age, searched on the gateway. */
export function ArchiveScreen({ route }: ScreenProps<'Archive'>): ReactNode {
  const client = useClient();
  const { t, format } = useLanguage();
  const openTask = useOpenTask();
  const [typed, setTyped] = useState(route.params.query);
  const [query, setQuery] = useState(typed);

  useEffect(() => {
    const timer = setTimeout(() => setQuery(typed), typingPauseMs);
    return () => clearTimeout(timer);
  }, [typed]);

  const read = useInfiniteQuery({
    queryKey: ['archive', query],
    queryFn: ({ pageParam }) => valueOf(client.online.searchArchive(query, pageParam || undefined)),
    initialPageParam: '',
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
  });
  const { data, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } = read;
  const sections = useMemo(
    () => [{ key: 'found', items: data?.pages.flatMap((page) => page.tasks) ?? [] }],
    [data],
  );

  const renderItem = useCallback(
    (task: ArchivedTask) => (
      <Row title={task.clientName} detail={task.assigneeName} onPress={() => openTask(task.id)}>
        <Badges>
          <VisitTypeBadge visitType={task.visitType} />
          <Badge bare label={format.date(task.scheduledAt)} />
        </Badges>
      </Row>
    ),
    [format, openTask],
  );

  return (
    <Screen
      title={t('archive.title')}
      scroll={false}
      top={<SearchBar label={t('tasks.search')} value={typed} onChangeText={setTyped} />}
    >
      <List
        query={query}
        sections={sections}
        keyOf={idOf}
        renderItem={renderItem}
        empty={read.isSuccess ? <NoMatches /> : null}
        footer={<OnceRead read={read}>{isFetchingNextPage && <LoadingState />}</OnceRead>}
        onEndReached={() => {
          if (hasNextPage && !isFetching) void fetchNextPage();
        }}
      />
    </Screen>
  );
}
