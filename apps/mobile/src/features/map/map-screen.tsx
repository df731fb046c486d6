import type { TaskFile } from '@emt/domain';
import { useCallback, useMemo, type ReactNode } from 'react';
import { Badge, Badges, EmptyState, List, Row, Screen, Strip } from '../../design';
import { useClient, useLanguage, useLiveInView, usePlatform, useToday } from '../../hooks';
import { useOpenTask } from '../../navigation/open-task';
import { OnceLoaded } from '../sync/once-loaded';
import { workOfDay } from '../tasks/day';
import { VisitTypeBadge } from '../tasks/task-badges';
import { idOf, useTaskFiles } from '../tasks/task-files';
import { SiteMap } from './site-map';

/** Today's sites: on a map where there is one, and otherwise as a list of coordinates. */
export function MapScreen(): ReactNode {
  const { Map } = usePlatform();
  const { t } = useLanguage();
  const offline = useLiveInView(useClient().sync).state === 'offline';
  const today = useToday();
  const all = useTaskFiles('all');
  const files = useMemo(() => workOfDay(all, today), [all, today]);
  const none = files.length === 0;

  return (
    <Screen title={t('tab.Map')} scroll={false}>
      <OnceLoaded>
        {Map && !offline ? (
          <>
            {none && <Strip tone="quiet" title={t('map.none')} />}
            <SiteMap key={String(none)} Map={Map} files={files} />
          </>
        ) : (
          <>
            {offline ? (
              <Strip tone="caution" icon="wifi-off" title={t('map.offline')} />
            ) : (
              <Strip tone="quiet" title={t('map.absent')} />
            )}
            <SiteList files={files} />
          </>
        )}
      </OnceLoaded>
    </Screen>
  );
}

function SiteList({ files }: { files: TaskFile[] }): ReactNode {
  const { t, format } = useLanguage();
  const openTask = useOpenTask();
  const sections = useMemo(() => [{ key: 'sites', items: files }], [files]);
  const renderItem = useCallback(
    ({ id, client, visitType }: TaskFile) => (
      <Row title={client.name} detail={client.address} onPress={() => openTask(id)}>
        <Badges>
          <VisitTypeBadge visitType={visitType} />
          <Badge bare icon="map-pin" label={format.coordinates(client)} />
        </Badges>
      </Row>
    ),
    [format, openTask],
  );
  return (
    <List
      sections={sections}
      keyOf={idOf}
      renderItem={renderItem}
      empty={<EmptyState icon="map-pin" title={t('map.none')} detail={t('tasks.noneDetail')} />}
    />
  );
}
