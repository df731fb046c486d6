import { randomUUID } from 'node:crypto';
import type { Clock } from '@emt/gateway';
import type { MetaReply, WhatsApp } from '@emt/gateway/alerts/whatsapp';
import { createRateLimits, metaCodes, read, type Readable } from './rules';

export interface InboxMessage extends Readable {
  id: string;
  atMs: number;
}

interface Reach {
  /** Only messages to this number. By default, everyone's. */
  to?: string;
  /** Only so many messages. By default, all until `recover`. */
  times?: number;
}

interface Fault extends Reach {
  /** Meta's error code, or null for no reply at all. By default, a passing fault. */
  code?: number | null;
  /** The message arrives all the same, as when only the reply is lost. */
  arrives?: boolean;
}

export interface WhatsAppStandIn extends WhatsApp {
  send: (message: unknown) => Promise<MetaReply>;
  /** What has arrived, for one number or for all, oldest first. */
  inbox: (to?: string) => InboxMessage[];
  /** The code of each send that did not succeed, oldest first. */
  refusals: () => (number | null)[];
  fail: (fault?: Fault) => void;
  throttle: (reach?: Reach) => void;
  /** Ends whatever `fail` and `throttle` began. Meta's own limits stay in force. */
  recover: () => void;
}

/** Takes Meta's place: it refuses what Meta refuses, and keeps the rest for people and tests to read. */
export function createWhatsAppStandIn(clock: Clock = { nowMs: Date.now }): WhatsAppStandIn {
  const messages: InboxMessage[] = [];
  const refusals: (number | null)[] = [];
  const uploads = new Map<string, Uint8Array>();
  const countAgainstLimits = createRateLimits();
  let faults: (Fault & Required<Pick<Fault, 'code' | 'times'>>)[] = [];

  function fail({ code = metaCodes.somethingWentWrong, times = Infinity, ...rest }: Fault = {}): void {
    faults.unshift({ code, times, ...rest });
  }

  function refuse(code: number | null): MetaReply {
    refusals.push(code);
    return { ok: false, code };
  }

  function receive(request: unknown): MetaReply {
    const message = read(request, uploads);
    if (typeof message === 'number') return refuse(message);
    const fault = faults.find(({ to = message.to, times }) => to === message.to && times > 0);
    if (fault) fault.times--;
    if (fault && !fault.arrives) return refuse(fault.code);

    const atMs = clock.nowMs();
    const throttled = countAgainstLimits(message.to, atMs);
    if (throttled) return refuse(throttled);
    const id = `wamid.${randomUUID()}`;
    messages.push({ ...message, id, atMs });
    return fault ? refuse(fault.code) : { ok: true, id };
  }

  function store(bytes: Uint8Array): MetaReply {
    if (new TextDecoder().decode(bytes.subarray(0, 5)) !== '%PDF-')
      return { ok: false, code: metaCodes.invalidParameter };
    const id = randomUUID();
    uploads.set(id, bytes);
    return { ok: true, id };
  }

  return {
    send: (message) => Promise.resolve(receive(message)),
    upload: ({ bytes }) => Promise.resolve(store(bytes)),
    inbox: (to) => messages.filter((message) => to === undefined || message.to === to),
    refusals: () => [...refusals],
    fail,
    throttle: (reach) => fail({ ...reach, code: metaCodes.recipientThrottled }),
    recover() {
      faults = [];
    },
  };
}
