import type { Upload } from '@emt/client';
import type { MediaItem } from '@emt/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Button,
  filled,
  IconButton,
  ProgressBar,
  size,
  Stack,
  Text,
  useTheme,
  type BadgeLook,
} from '../../design';
import { describeFailure, useClient, useCommand, useLanguage, useLive } from '../../hooks';
import { useRemove } from '../visit/remove';
import { useEditable, useTaskValue } from '../visit/task-scope';
import { Thumbnail } from './thumbnail';

const uploadLooks: Record<Upload['state'], BadgeLook> = {
  queued: { icon: 'clock', tone: 'caution' },
  waiting_for_wifi: { icon: 'wifi', tone: 'caution' },
  uploading: { icon: 'cloud-upload', tone: 'brand' },
  done: { icon: 'cloud-check', tone: 'good' },
  failed: { icon: 'cloud-alert', tone: 'danger' },
};

function UploadState({ item }: { item: MediaItem }): ReactNode {
  const client = useClient();
  const { t } = useLanguage();
  const { run, busy } = useCommand();
  // A file that is not on this phone has only the state that the gateway reports.
  const upload = useLive(client.uploads).get(item.id);
  const { state, progress, failure } = upload ?? { state: item.uploadState };
  const label = t(!upload && state === 'queued' ? 'media.notReceived' : `upload.${state}`);
  return (
    <>
      <Badge {...uploadLooks[state]} bare={state === 'done'} label={label} />
      {state === 'uploading' && <ProgressBar value={progress} label={t('upload.uploading')} />}
      {failure && (
        <>
          <Text variant="caption">{describeFailure(t, failure).title}</Text>
          <Button
            icon="refresh-cw"
            label={t('upload.retry')}
            busy={busy}
            onPress={() => run(() => client.retryUpload(item.id))}
          />
        </>
      )}
    </>
  );
}

/** Sits in the corner of a picture. */
export function DeleteCorner({ onPress }: { onPress: () => unknown }): ReactNode {
  const { t } = useLanguage();
  return (
    <View style={[styles.corner, filled(useTheme().colors.scrim)]}>
      <IconButton icon="trash" color="indicator" label={t('common.delete')} onPress={onPress} />
    </View>
  );
}

export function MediaTile({
  item,
  onOpen,
}: {
  item: MediaItem;
  onOpen: (mediaId: string) => void;
}): ReactNode {
  const { t } = useLanguage();
  const editable = useEditable();
  const remove = useRemove('media');
  const elevator = useTaskValue(({ file }) =>
    file.elevatorIds.length > 1 ? file.elevators.find(({ id }) => id === item.elevatorId)?.label : undefined,
  );
  return (
    <Stack gap="xs">
      <Thumbnail item={item} onOpen={onOpen} />
      {editable && <DeleteCorner onPress={() => remove(item.id, t(`media.delete.${item.kind}`))} />}
      {elevator !== undefined && (
        <Text variant="caption" strong>
          {elevator}
        </Text>
      )}
      <UploadState item={item} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: 0,
    end: 0,
    borderTopEndRadius: size.corner,
    borderBottomStartRadius: size.corner,
  },
});
