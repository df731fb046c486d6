import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import type { Db } from '../db/connection';
import { DatabaseUnavailable } from '../db/budget';
import { attachPdf, takeUnprinted } from './attachments';
import type { Failure } from './delivery';
import { escalateDue } from './emergencies';
import { messageOf } from './message';
import { failureOf, pauseMsFor, recipientThrottled } from './meta-errors';
import { expireOverdue, recordOutcomes, type Outcome } from './outcomes';
import { endTurns, takeTurns, type Spent, type Turn } from './turns';
import type { WhatsApp } from './whatsapp';

export type SenderNeeds = Pick<Context, 'clock' | 'database' | 'log' | 'reports' | 'settings'> & {
  whatsapp: WhatsApp;
};

export interface Sender {
  /** Begins what is due, up to `allowance` messages. Gives the number of messages begun, without awaiting them. */
  beginDue: (allowance: number) => Promise<number>;
  /** What has begun and is not over yet. None of these rejects. */
  underWay: () => Promise<void>[];
}

const messagesAtOnce = 16;
const recordAgainMs = 250;
const withdrawn: Failure = { cause: 'unreachable', metaCode: null };

/** `onFinish` is called whenever a message or a PDF is over, since another may then be due. */
export function createSender(needs: SenderNeeds, stopping: AbortSignal, onFinish: () => void): Sender {
  const { clock, database, log, settings, whatsapp } = needs;
  const now = (): Date => new Date(clock.nowMs());
  const sending = new Set<Promise<void>>();
  const printing = new Set<Promise<void>>();
  let pausedUntilMs = 0;
  let recording: Promise<unknown> = Promise.resolve();
  const unrecorded: { turn: Turn; spent: Spent; outcome?: Outcome }[] = [];

  function track(underWay: Set<Promise<void>>, work: Promise<void>): void {
    const tracked = work
      .catch((error: unknown) => log.error({ err: error }, 'an alert was left until its lease ends'))
      .finally(() => {
        underWay.delete(tracked);
        onFinish();
      });
    underWay.add(tracked);
  }

  /** Meta's reply is held through a database outage, because a message that is not recorded goes out again. */
  async function persist(write: (db: Db) => Promise<void>): Promise<void> {
    for (;;) {
      try {
        await database.transaction(write);
        return;
      } catch (error) {
        if (!(error instanceof DatabaseUnavailable) || stopping.aborted) throw error;
        await sleep(recordAgainMs);
      }
    }
  }

  /** The replies that come during one write share the next, so a burst takes one connection and few commits. */
  function record(turn: Turn, spent: Spent, outcome?: Outcome): Promise<void> {
    unrecorded.push({ turn, spent, outcome });
    const recorded = recording.then(async () => {
      const ends = unrecorded.splice(0);
      if (ends.length === 0) return;
      await persist(async (db) => {
        await recordOutcomes(
          db,
          ends.flatMap((end) => end.outcome ?? []),
          now(),
        );
        await endTurns(db, ends, now());
      });
    });
    recording = Promise.allSettled([recorded]);
    return recorded;
  }

  async function send(turn: Turn): Promise<void> {
    const { delivery } = turn;
    if (!delivery) return record(turn, 'nothing');
    if (!delivery.stillAddressed) return record(turn, 'nothing', { delivery, failure: withdrawn });

    const reply = await whatsapp.send(messageOf(delivery, settings.COMPANY_TIME_ZONE));
    if (reply.ok) return record(turn, 'one', { delivery, messageId: reply.id });
    log.warn({ deliveryId: delivery.id, metaCode: reply.code }, 'WhatsApp did not take a message');
    if (reply.code === recipientThrottled) return record(turn, 'all');
    const pauseMs = pauseMsFor(reply.code);
    if (!pauseMs) return record(turn, 'one', { delivery, failure: failureOf(reply.code) });
    pausedUntilMs = Math.max(pausedUntilMs, clock.nowMs() + pauseMs);
    return record(turn, 'nothing');
  }

  return {
    async beginDue(allowance) {
      // After an outage the leases have run out, so what was sent before it must be recorded before more is taken.
      await recording;
      await escalateDue(needs, now());
      while (!stopping.aborted && (await expireOverdue(needs, now())));

      const report = printing.size === 0 && (await database.run((db) => takeUnprinted(db, now())));
      if (report) track(printing, attachPdf(needs, report));

      const room = clock.nowMs() < pausedUntilMs ? 0 : Math.min(allowance, messagesAtOnce - sending.size);
      const turns = room > 0 ? await database.run((db) => takeTurns(settings, db, room, now())) : [];
      for (const turn of turns) track(sending, send(turn));
      return turns.length;
    },

    underWay: () => [...sending, ...printing],
  };
}
