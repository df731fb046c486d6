import type { MediaSource } from '@emt/client';
import { useState, type ComponentType, type ReactElement } from 'react';
import type { MediaViewProps, MediaViews } from '../platform';

interface Views {
  Photo: MediaViews['Still'];
  /** Stays blank, with no error, when it finds no frame: the video itself may still play. */
  FirstFrame: MediaViews['Still'];
  Player: MediaViews['Player'];
}

const addressOf = (source: MediaSource): string => ('path' in source ? source.path : source.url);

/** Mounts the view anew for each file, with a source that stays the same while its headers vary by the render. */
function perFile<Props extends MediaViewProps>(View: ComponentType<Props>): ComponentType<Props> {
  function OneFile(props: Props): ReactElement {
    const [source] = useState(props.source);
    return <View {...props} source={source} />;
  }
  return (props) => <OneFile key={addressOf(props.source)} {...props} />;
}

export function assembleMediaViews(views: Views): MediaViews {
  const [Photo, FirstFrame] = [perFile(views.Photo), perFile(views.FirstFrame)];
  return {
    Still: (props) => (props.kind === 'photo' ? <Photo {...props} /> : <FirstFrame {...props} />),
    Player: perFile(views.Player),
  };
}
