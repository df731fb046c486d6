import type { MediaSource } from '@emt/client';
import { useEventListener } from 'expo';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView, type VideoThumbnail } from 'expo-video';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { MediaViews } from '../platform';
import { assembleMediaViews } from '../shared/media-views';
import { fileAt } from './files';
import { createFrameReader } from './first-frame';

interface Located {
  uri: string;
  headers?: Record<string, string>;
}

const locate = (source: MediaSource): Located =>
  'path' in source ? { uri: fileAt(source.path).uri } : { uri: source.url, headers: source.headers };

/** Nothing here caches on disk, where customers' pictures would outlast a sign-out. */
export function createMediaViews(): MediaViews {
  const readFirstFrame = createFrameReader();

  const Photo: MediaViews['Still'] = ({ source, label, fit, onError }) => (
    <Image
      source={locate(source)}
      cachePolicy="memory"
      contentFit={fit}
      accessible
      accessibilityLabel={label}
      onError={() => onError()}
      style={StyleSheet.absoluteFill}
    />
  );

  const FirstFrame: MediaViews['Still'] = ({ source, label, fit }) => {
    const [frame, setFrame] = useState<VideoThumbnail | null>(null);
    useEffect(() => {
      const reading = new AbortController();
      void readFirstFrame(locate(source), reading.signal).then(setFrame);
      return () => reading.abort();
    }, [source]);
    return (
      <Image
        source={frame}
        contentFit={fit}
        accessible
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
      />
    );
  };

  const Player: MediaViews['Player'] = ({ source, label, onError }) => {
    const player = useVideoPlayer({ ...locate(source), useCaching: false }, (created) => created.play());
    useEventListener(player, 'statusChange', ({ status }) => {
      if (status === 'error') onError();
    });
    return (
      <VideoView
        player={player}
        nativeControls
        contentFit="contain"
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
      />
    );
  };

  return assembleMediaViews({ Photo, FirstFrame, Player });
}
