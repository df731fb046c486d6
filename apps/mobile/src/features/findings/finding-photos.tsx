import type { Capture } from '@emt/client';
import { limits } from '@emt/domain';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Button, Inline, size, Stack } from '../../design';
import { describeFailure, useLanguage } from '../../hooks';
import { useCapture } from '../media/capture';
import { kindIcons } from '../media/live-camera';
import { DeleteCorner } from '../media/media-tile';

interface FindingPhotosProps {
  photos: readonly Capture[];
  onChange: (photos: Capture[]) => void;
}

/** The photos of a finding that is not saved yet. */
export function FindingPhotos({ photos, onChange }: FindingPhotosProps): ReactNode {
  const { t } = useLanguage();
  const { start, busy, viewfinder } = useCapture((photo) => onChange([...photos, photo]));
  const full = photos.length >= limits.photosPerFinding;
  return (
    <Stack>
      {photos.length > 0 && (
        <Inline wrap>
          {photos.map((photo) => (
            <View key={photo.uri}>
              <Image source={{ uri: photo.uri }} aria-label={t('mediaKind.photo')} style={styles.photo} />
              <DeleteCorner onPress={() => onChange(photos.filter((other) => other !== photo))} />
            </View>
          ))}
        </Inline>
      )}
      <Button
        icon={kindIcons.photo}
        label={t('findings.addPhoto')}
        busy={busy}
        disabledReason={full ? describeFailure(t, 'finding_photos_full').title : null}
        onPress={() => start('photo')}
      />
      {viewfinder}
    </Stack>
  );
}

const styles = StyleSheet.create({ photo: { width: 156, height: 117, borderRadius: size.corner } });
