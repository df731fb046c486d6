import { isFrozen, type Point, type TaskFile } from '@emt/domain';
import { useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Dialog, IconButton, Inline, Rows, space, useTheme, type Tone } from '../../design';
import { useAccount, useLanguage } from '../../hooks';
import { useOpenTask } from '../../navigation/open-task';
import type { MapMarker, MapProps, MapRegion } from '../../platform/platform';
import { useTaskFiles } from '../tasks/task-files';
import { TaskRow } from '../tasks/task-row';
import { createClusterer } from './clusters';
import { lastFixOf, useLocate, type Sighting } from './own-position';

const wholeWorld: MapRegion = { lat: 0, lng: 0, latSpan: 180, lngSpan: 360, zoom: 0 };

const siteOf = (file: TaskFile): Point => file.client;

function toneOf(files: readonly TaskFile[]): Tone {
  const open = files.filter((file) => !isFrozen(file));
  if (open.length === 0) return 'good';
  return open.some((file) => file.visitType === 'emergency') ? 'danger' : 'brand';
}

interface SiteMapProps {
  Map: ComponentType<MapProps>;
  files: readonly TaskFile[];
}

export function SiteMap({ Map, files }: SiteMapProps): ReactNode {
  const { t, format } = useLanguage();
  const { colors, dark } = useTheme();
  const { employee, company } = useAccount();
  const openTask = useOpenTask();
  const ownFiles = useTaskFiles('own');
  const lastFix = useMemo(() => lastFixOf(ownFiles, employee.id), [ownFiles, employee.id]);
  const [located, setLocated] = useState<Sighting>();
  const self = located && located.atMs > (lastFix?.atMs ?? 0) ? located : lastFix;
  // Only a tap moves the map, so that a sync never pulls it from under a finger.
  const [focus, setFocus] = useState(() => (files.length === 0 && self ? [self] : files.map(siteOf)));
  const [region, setRegion] = useState(wholeWorld);
  const [sharingSite, setSharingSite] = useState<TaskFile[]>([]);
  const locate = useLocate((sighting) => {
    setLocated(sighting);
    setFocus([sighting]);
  });

  const clustersAt = useMemo(() => createClusterer(files, siteOf), [files]);
  const markers = useMemo(() => {
    const sites = clustersAt(region).flatMap(({ lat, lng, items, splits }): MapMarker | [] => {
      const [first] = items;
      if (!first) return [];
      const marker = { id: `task:${first.id}`, lat, lng, color: colors[toneOf(items)] };
      if (items.length === 1)
        return {
          ...marker,
          shape: 'pin',
          text: '',
          label: first.client.name,
          onPress: () => openTask(first.id),
        };
      return {
        ...marker,
        shape: 'cluster',
        text: format.number(items.length),
        label: t('map.tasksHere', { count: items.length }),
        onPress: () => (splits ? setFocus(items.map(siteOf)) : setSharingSite(items)),
      };
    });
    if (!self) return sites;
    const label = t('map.self', { time: format.dateTime(self.atMs) });
    return [
      {
        id: 'self',
        shape: 'self',
        lat: self.lat,
        lng: self.lng,
        text: '',
        label,
        color: colors.brand,
      } as const,
      ...sites,
    ];
  }, [clustersAt, region, self, colors, t, format, openTask]);

  function choose(taskId: string): void {
    setSharingSite([]);
    openTask(taskId);
  }

  return (
    <>
      <Map
        markers={markers}
        focus={focus}
        onMoved={setRegion}
        tiles={{ url: company.tileUrl, attribution: company.tileAttribution }}
        dark={dark}
      />
      <Inline style={styles.controls}>
        {files.length > 0 && (
          <Rows>
            <IconButton
              icon="maximize"
              label={t('map.showAll')}
              onPress={() => setFocus(files.map(siteOf))}
            />
          </Rows>
        )}
        <Button icon="locate-fixed" label={t('map.locate')} {...locate} />
      </Inline>
      {sharingSite.length > 0 && (
        <Dialog
          title={t('map.tasksHere', { count: sharingSite.length })}
          onClose={() => setSharingSite([])}
          footer={<Button label={t('common.close')} onPress={() => setSharingSite([])} />}
        >
          <Rows>
            {sharingSite.map(({ id }) => (
              <TaskRow key={id} taskId={id} onOpen={choose} />
            ))}
          </Rows>
        </Dialog>
      )}
    </>
  );
}

// Clear of the tile server's attribution along the bottom edge.
const styles = StyleSheet.create({ controls: { position: 'absolute', end: space.gutter, bottom: space.xl } });
