import type { Capture } from '@emt/client';
import { limits, type MediaKind } from '@emt/domain';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCamera } from 'react-native-image-picker';
import { jpegQuality, shrinkTo } from '../shared/photo';
import { discard } from './files';

/** Decoding turns the pixels upright, and saving drops the camera's metadata. The picker's resizing does neither. */
async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Each holds a bitmap of up to 200 MB, too much to leave to the garbage collector.
  const held: { release: () => void }[] = [context];
  try {
    const full = await context.renderAsync();
    held.push(full);
    const small = await context.resize(shrinkTo(limits.photoEdgePx, full)).renderAsync();
    held.push(small);
    return (await small.saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality })).uri;
  } finally {
    for (const each of held) each.release();
    discard(new File(uri));
  }
}

/** On iOS the picker leaves the recording beside the MP4 that it makes of it. */
function discardRecordings(beside: File): void {
  for (const entry of beside.parentDirectory.list()) if (/\.mov$/i.test(entry.name)) discard(entry);
}

/** Opens the phone's camera app. The caller must hold the camera permission, or Android refuses. */
export async function capture(kind: MediaKind): Promise<Capture | null> {
  const { didCancel, assets, errorCode, errorMessage } = await launchCamera({
    mediaType: kind,
    cameraType: 'back',
    saveToPhotos: false,
    presentationStyle: 'fullScreen',
    durationLimit: limits.videoS,
    formatAsMp4: true,
  });
  if (didCancel) return null;
  const { uri, duration = null } = assets?.[0] ?? {};
  if (!uri) throw new Error(errorMessage ?? errorCode ?? 'The camera gave no file');

  if (kind === 'photo') return { kind, uri: await shrinkPhoto(uri), durationS: null };
  discardRecordings(new File(uri));
  // Android takes the limit as a hint, so the true length is passed on for the rules to judge.
  return { kind, uri, durationS: duration };
}
