import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { createSender, type SenderNeeds } from './sender';

/** Retries, paced messages, escalations and the leases of killed processes all come due with nobody to say so. */
const lookEveryMs = 1000;
const minRestMs = 50;
/** Meta's limit for one sender, which a gateway's processes share evenly. */
const messagesPerSecond = 80;
/** A second, with room for messages that take unequal times to reach Meta. */
const windowMs = 1100;

export interface Runner {
  /** Sends in the background from now on. */
  start: () => void;
  /** Something has just been queued, so it need not wait for the next look. */
  rouse: () => void;
  /** For a runner that was not started: sends all that is due by the clock, and settles once it is recorded. */
  sendDue: () => Promise<void>;
  /** Settles once the messages under way are recorded. */
  stop: () => Promise<void>;
}

const rest = (delayMs: number, signal: AbortSignal): Promise<unknown> =>
  Promise.allSettled([sleep(delayMs, undefined, { signal })]);

export function createRunner(needs: SenderNeeds): Runner {
  const stopping = new AbortController();
  let roused = new AbortController();
  const rouse = (): void => roused.abort();
  const sender = createSender(needs, stopping.signal, rouse);
  let allowance = Math.max(1, Math.floor(messagesPerSecond / needs.settings.PROCESSES));
  let looping: Promise<void> | undefined;

  function spend(messages: number): void {
    allowance -= messages;
    setTimeout(() => (allowance += messages), windowMs).unref();
  }

  async function loop(): Promise<void> {
    while (!stopping.signal.aborted) {
      if (allowance === 0) {
        await rest(minRestMs, stopping.signal);
        continue;
      }
      roused = new AbortController();
      const begun = await sender.beginDue(allowance).catch((error: unknown) => {
        needs.log.warn({ err: error }, 'the alert queue could not be read');
        return 0;
      });
      if (begun > 0) spend(begun);
      await Promise.all([rest(minRestMs, stopping.signal), rest(lookEveryMs, roused.signal)]);
    }
  }

  return {
    rouse,

    start() {
      looping = loop();
    },

    async sendDue() {
      do {
        roused = new AbortController();
        await sender.beginDue(Infinity);
        if (!roused.signal.aborted && sender.underWay().length > 0) await once(roused.signal, 'abort');
      } while (roused.signal.aborted);
    },

    async stop() {
      stopping.abort();
      rouse();
      await looping;
      await Promise.all(sender.underWay());
    },
  };
}
