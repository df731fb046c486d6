import type { MediaSource } from '@emt/client';
import { useEffect, useEffectEvent, useMemo, useState, type CSSProperties } from 'react';
import type { MediaViews } from '../platform';
import { assembleMediaViews } from '../shared/media-views';
import type { BlobAt } from './storage';

/** Holds the first frame of a video that has its index at the front. The whole may be hundreds of megabytes. */
const openingBytes = 2_000_000;

const fill = (objectFit: 'cover' | 'contain'): CSSProperties => ({
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit,
});

const openingOf = (source: MediaSource): MediaSource =>
  'url' in source ? { ...source, headers: { ...source.headers, range: `bytes=0-${openingBytes}` } } : source;

/** An `img` or `video` can send no token, so each file is fetched and shown from memory. */
export function createMediaViews(blobAt: BlobAt, fetch: typeof globalThis.fetch): MediaViews {
  async function load(source: MediaSource, signal: AbortSignal): Promise<Blob | undefined> {
    if ('path' in source) return blobAt(source.path);
    // The browser's cache would keep customers' pictures after sign-out.
    const reply = await fetch(source.url, { headers: source.headers, cache: 'no-store', signal });
    return reply.ok ? reply.blob() : undefined;
  }

  function useObjectUrl(source: MediaSource, onError?: () => void): string | undefined {
    const [loaded, setLoaded] = useState<string>();
    const fail = useEffectEvent(() => onError?.());

    useEffect(() => {
      const request = new AbortController();
      let url: string | undefined;
      const show = (blob?: Blob): void => {
        if (request.signal.aborted) return;
        url = blob && URL.createObjectURL(blob);
        if (url) setLoaded(url);
        else fail();
      };
      load(source, request.signal).then(show, () => show());
      return () => {
        request.abort();
        if (url) URL.revokeObjectURL(url);
      };
    }, [source]);

    return loaded;
  }

  const Photo: MediaViews['Still'] = ({ source, label, fit, onError }) => {
    const url = useObjectUrl(source, onError);
    return url && <img src={url} alt={label} draggable={false} onError={onError} style={fill(fit)} />;
  };

  const FirstFrame: MediaViews['Still'] = ({ source, label, fit }) => {
    const url = useObjectUrl(useMemo(() => openingOf(source), [source]));
    return (
      <div role="img" aria-label={label} style={fill(fit)}>
        {url && <video src={url} muted playsInline aria-hidden style={fill(fit)} />}
      </div>
    );
  };

  const Player: MediaViews['Player'] = ({ source, label, onError }) => (
    <video
      src={useObjectUrl(source, onError)}
      aria-label={label}
      controls
      autoPlay
      playsInline
      onError={onError}
      style={fill('contain')}
    />
  );

  return assembleMediaViews({ Photo, FirstFrame, Player });
}
