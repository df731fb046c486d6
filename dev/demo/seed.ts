import { createGateway, createLog, migrate, openDatabase, readSettings, settingsSchema } from '@emt/gateway';
import { createWhatsAppStandIn } from '../whatsapp';
import { people } from './company';
import { reviewMinutes, workOf } from './entries';
import { connectErp, type Erp } from './erp';
import { minuteMs, type NumberedJob } from './job';
import { createSender } from './phones';
import { dayJobs, dayOf, pastJobs } from './schedule';

const endMsOf = ({ atMs, visit }: NumberedJob): number =>
  visit ? atMs + (visit.minutes + reviewMinutes) * minuteMs : Number.MAX_VALUE;

/** Cancels what nobody began on the last day that was laid out. Gives whether the gateway holds that day at all. */
async function closeDay(erp: Erp, dayMs: number, nowMs: number): Promise<boolean> {
  let isHeld = false;
  for (const job of dayJobs(dayMs)) {
    const task = await erp.read(job);
    if (task) isHeld = true;
    if (task?.visits.length === 0 && dayOf(dayMs) !== dayOf(nowMs)) await erp.cancel(job);
  }
  return isHeld;
}

/**
 * Lays out the demo company's day, and its past too the first time. What is already there is left as it is.
 *
 * It all goes through the routes of a gateway of its own, whose clock is set to the time of each visit. The past's
 * alerts are therefore sent in the past, and use up none of the allowance that today's need.
 */
export async function seed(
  variables: Record<string, string>,
  nowMs: number,
  lastLaidOutAtMs: number | null,
): Promise<void> {
  const settings = readSettings(settingsSchema, variables);
  await migrate(settings.DATABASE_URL);
  const database = openDatabase(settings.DATABASE_URL, 4);
  let clockMs = nowMs;
  const clock = { nowMs: () => clockMs };
  const { app, context } = await createGateway({
    settings,
    database,
    clock,
    whatsapp: createWhatsAppStandIn(clock),
    log: createLog('error'),
    sendsInBackground: false,
  });

  try {
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    const erp = connectErp(url, settings.ERP_API_KEY);
    const send = createSender(url, erp, clock);
    const hasPast = lastLaidOutAtMs !== null && (await closeDay(erp, lastLaidOutAtMs, nowMs));
    if (!hasPast) await erp.pushCompany();

    const jobs = [...(hasPast ? [] : pastJobs(nowMs)), ...dayJobs(nowMs)];
    for (const job of jobs.sort((a, b) => endMsOf(a) - endMsOf(b))) {
      if (await erp.read(job)) continue;
      // Once people have used the gateway, its clock cannot go back.
      clockMs = hasPast ? nowMs : Math.min(endMsOf(job), nowMs);
      await erp.assign(job);
      const work = job.visit && (await workOf(job, job.visit));
      if (work) await send(job.technician, work.entries, work.files);
      if (work?.review.length) await send(people.salma, work.review);
      await context.alerts.sendDue();
    }
  } finally {
    await app.close();
    await database.close();
  }
}
