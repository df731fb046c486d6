import type { MediaItem } from '../model/evidence';
import { limits } from '../model/limits';
import { onTime, type TaskFileData } from '../model/task-file';
import { refuse, type Refusal } from '../wire/errors';

/** The items that share the task's 20 slots. */
export const workMedia = (media: readonly MediaItem[]): MediaItem[] =>
  media.filter((item) => item.phase !== 'finding');

/** Whether one more item fits beside `media`. */
export function checkRoom(
  media: readonly MediaItem[],
  next: Pick<MediaItem, 'phase' | 'findingId'>,
): Refusal | null {
  if (next.phase === 'finding') {
    const taken = media.filter((item) => item.findingId === next.findingId).length;
    return taken < limits.photosPerFinding ? null : refuse('finding_photos_full');
  }
  const items = workMedia(media);
  if (items.length >= limits.mediaPerTask) return refuse('media_full');
  const starvesOtherPhase =
    items.length === limits.mediaPerTask - 1 && items.every((item) => item.phase === next.phase);
  return starvesOtherPhase ? refuse('last_slot_reserved') : null;
}

export function checkFile({
  kind,
  sizeBytes,
  durationS,
}: Pick<MediaItem, 'kind' | 'sizeBytes' | 'durationS'>): Refusal | null {
  if (sizeBytes === 0) return refuse('file_empty');
  if (sizeBytes > (kind === 'photo' ? limits.photoBytes : limits.videoBytes)) return refuse('file_too_large');
  return (durationS ?? 0) > limits.videoS + limits.videoToleranceS ? refuse('video_too_long') : null;
}

/** The report's items whose files are still on a phone. */
export const filesNotReceived = (file: TaskFileData): MediaItem[] =>
  onTime(file.media).filter((item) => item.uploadState !== 'done');
