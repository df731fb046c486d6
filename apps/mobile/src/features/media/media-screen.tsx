import {
  checkRoom,
  limits,
  mediaKinds,
  workMedia,
  workPhases,
  type MediaItem,
  type WorkPhase,
} from '@emt/domain';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, EmptyState, Inline, Screen, Segments, size, space, Strip, Text } from '../../design';
import { describeFailure, useClient, useCommand, useLanguage } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { ElevatorPicker } from '../elevator/elevator-picker';
import { currentElevatorId } from '../visit/progress';
import { useSteps } from '../visit/steps';
import { useTaskId, useTaskValue, useWorkBarred } from '../visit/task-scope';
import { useCapture } from './capture';
import { kindIcons } from './live-camera';
import { MediaTile } from './media-tile';
import { useViewer } from './viewer';

/** The large button takes a section's first photo, and then leads on. */
function Controls({ phase, media }: { phase: WorkPhase; media: readonly MediaItem[] }): ReactNode {
  const { work } = useClient();
  const { t } = useLanguage();
  const taskId = useTaskId();
  const { next } = useSteps();
  const { run } = useCommand();
  const [chosenId, setChosenId] = useState<string>();
  const currentId = useTaskValue(({ file }) => currentElevatorId(file));
  const elevatorId = chosenId ?? currentId;
  const { start, busy, viewfinder } = useCapture((capture) =>
    run(() => work.addMedia(taskId, capture, { phase, elevatorId })),
  );
  const full = checkRoom(media, { phase, findingId: null });

  function buttons(): ReactNode {
    if (full) {
      const { title, detail } = describeFailure(t, full.reason);
      return (
        <>
          <Text role="status" variant="caption" color="quiet" centered>
            {[title, detail].join('\n')}
          </Text>
          <Button kind="main" {...next} />
        </>
      );
    }
    if (!media.some((item) => item.phase === phase)) {
      return (
        <>
          <Button icon={kindIcons.video} label={t('media.take.video')} onPress={() => start('video')} />
          <Button
            kind="main"
            icon={kindIcons.photo}
            label={t('media.take.photo')}
            busy={busy}
            onPress={() => start('photo')}
          />
        </>
      );
    }
    return (
      <>
        <Inline wrap>
          {mediaKinds.map((kind) => (
            <Button
              key={kind}
              grow
              icon={kindIcons[kind]}
              label={t(`mediaKind.${kind}`)}
              busy={busy}
              onPress={() => start(kind)}
            />
          ))}
        </Inline>
        <Button kind="main" {...next} />
      </>
    );
  }

  return (
    <>
      {!full && <ElevatorPicker compact value={elevatorId} onChange={setChosenId} />}
      {buttons()}
      {viewfinder}
    </>
  );
}

// Holding the visible tiles still would hide a new one above the top edge.
const unanchored = { disabled: true };

export function MediaScreen({ route, navigation }: ScreenProps<'Media'>): ReactNode {
  const { phase = 'before' } = route.params;
  const { t } = useLanguage();
  const barred = useWorkBarred();
  const media = useTaskValue(({ file }) => workMedia(file.media));
  const newestFirst = useMemo(() => media.filter((item) => item.phase === phase).reverse(), [media, phase]);
  const { open, viewer } = useViewer(newestFirst);
  const sections = workPhases.map((value) => ({
    value,
    label: t('media.section', {
      phase: t(`phase.${value}`),
      taken: media.filter((item) => item.phase === value).length,
    }),
  }));

  return (
    <Screen
      title={t('media.title')}
      subtitle={t('media.used', { taken: media.length, limit: limits.mediaPerTask })}
      scroll={false}
      top={
        <>
          <Segments
            options={sections}
            value={phase}
            onChange={(chosen) => navigation.setParams({ phase: chosen })}
          />
          {barred !== null && <Strip tone="quiet" title={barred} />}
        </>
      }
      footer={!barred && <Controls phase={phase} media={media} />}
    >
      {newestFirst.length === 0 ? (
        <ScrollView tabIndex={0} contentContainerStyle={styles.empty}>
          <EmptyState
            icon={kindIcons.photo}
            title={t(`media.none.${phase}`)}
            detail={t('media.noneDetail')}
          />
        </ScrollView>
      ) : (
        <View style={styles.column}>
          <FlashList
            key={phase}
            data={newestFirst}
            numColumns={2}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <View style={styles.cell}>
                <MediaTile item={item} onOpen={open} />
              </View>
            )}
            maintainVisibleContentPosition={unanchored}
            contentContainerStyle={styles.cell}
          />
        </View>
      )}
      {viewer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  cell: { padding: space.sm },
});
