import type { Live } from '@emt/client';
import { defaultControls, type Controls, type FromPhone, type ToPhone } from '../controls';

/** The line to the dev page that frames this phone. */
export interface PageLink {
  controls: Live<Controls>;
  tell: (message: FromPhone) => void;
  /** Returns the function that stops listening. */
  listen: (listener: (message: ToPhone) => void) => () => void;
}

export function linkToPage(): PageLink {
  // The server of this origin lets nothing but the dev page frame it, so the parent needs no further check.
  const listen: PageLink['listen'] = (listener) => {
    const hear = ({ source, data }: MessageEvent<ToPhone>): void => {
      if (source === parent) listener(data);
    };
    addEventListener('message', hear);
    return () => removeEventListener('message', hear);
  };

  let controls = defaultControls;
  listen((message) => {
    if (message.kind === 'controls') controls = message.controls;
  });

  return {
    controls: { get: () => controls, subscribe: listen },
    tell: (message) => parent.postMessage(message, '*'),
    listen,
  };
}
