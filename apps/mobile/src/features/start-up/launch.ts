import type { Client } from '@emt/client';
import { useEffect, useState } from 'react';
import { useLive } from '../../hooks';

type Trouble = 'alreadyOpen' | 'unreadable' | 'crashed';

export interface Launch {
  stage: 'starting' | 'slow' | 'ready' | Trouble;
  crash: () => void;
  retry: () => void;
}

/** A spinner that came any sooner would only flash. */
const patienceMs = 1000;

/** Starts the engine, and tells how far the app has come. */
export function useLaunch(client: Client): Launch {
  const opened = useLive(client.opened);
  const [trouble, setTrouble] = useState<Trouble>();
  const [slow, setSlow] = useState(false);

  useEffect(() => {
    if (trouble) return;
    client.start().catch((error: unknown) => {
      setTrouble(error instanceof Error && error.name === 'AlreadyOpen' ? 'alreadyOpen' : 'unreadable');
    });
  }, [client, trouble]);

  useEffect(() => {
    if (opened) return;
    const timer = setTimeout(() => setSlow(true), patienceMs);
    return () => clearTimeout(timer);
  }, [opened]);

  const waiting = slow ? 'slow' : 'starting';
  return {
    stage: trouble ?? (opened ? 'ready' : waiting),
    crash: () => setTrouble('crashed'),
    retry: () => setTrouble(undefined),
  };
}
