import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Result } from '@emt/client';
import type { MediaKind, MediaPhase } from '@emt/domain';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { password } from '../support/api';
import { createTeam, site } from '../support/company';
import { photo } from '../support/entries';
import { startGateway, type TestGateway } from '../support/gateway';
import { createPhone } from './phone';
import { createTimeline } from './timeline';

export const onSite = { ...site, accuracyM: 8, mocked: false };

export async function must<Value>(command: Promise<Result<Value>>) {
  const result = await command;
  if (!result.ok) throw new Error(`The engine refused: ${JSON.stringify(result)}`);
  return result.value;
}

/** Decoders ignore what follows a JPEG's end. */
export const photoOf = async (extraBytes = 0) => Buffer.concat([await photo(), randomBytes(extraBytes)]);

/** Starts one gateway for a test file. Gives the function that sets up a test's own team, task and phone. */
export function useWorld() {
  let gateway: TestGateway;
  let folder: string;
  let timeline = createTimeline();

  beforeAll(async () => {
    folder = mkdtempSync(join(tmpdir(), 'emt-phones-'));
    gateway = await startGateway({ clock: { nowMs: () => timeline.nowMs() } });
  });
  afterAll(async () => {
    await gateway.stop();
    rmSync(folder, { recursive: true });
  });

  async function newPhone() {
    const phone = createPhone({ gatewayUrl: gateway.url, timeline, folder: join(folder, randomUUID()) });
    onTestFinished(phone.kill);
    await phone.restart();

    const capture = (taskId: string, phase: MediaPhase, bytes: Uint8Array, kind: MediaKind = 'photo') =>
      phone.client.work.addMedia(
        taskId,
        { uri: phone.disk.capture(bytes), kind, durationS: null },
        { phase },
      );

    return Object.assign(phone, {
      capture,
      signIn: ({ employeeCode }: { employeeCode: string }) =>
        timeline.until(phone.client.signIn(employeeCode, password)),
      sync: () => timeline.until(phone.client.drain()),
      file: (taskId: string) => phone.client.task(taskId).get()!.file,
      unsent() {
        const { unsentEntries, unsentFiles } = phone.client.sync.get();
        return unsentEntries + unsentFiles;
      },
      sentTo: (path: string) => phone.sent.filter(({ url }) => url.pathname === path),
      /** A whole visit, up to its submission, in no time. */
      async visit({ id, elevatorIds }: { id: string; elevatorIds: string[] }) {
        const { work } = phone.client;
        await must(work.checkIn(id, onSite, phone.nowMs()));
        await must(work.changeStatus(id, 'start'));
        for (const elevatorId of elevatorIds) {
          await must(work.scan(id, `QR-${elevatorId}`));
          await must(work.answer(id, elevatorId, 'alarm', true));
          await must(work.answer(id, elevatorId, 'lining', '7,5'));
        }
        await must(capture(id, 'before', await photoOf()));
        await must(capture(id, 'after', await photoOf()));
        await must(work.checkOut(id, onSite, phone.nowMs()));
        await must(work.changeStatus(id, 'submit'));
      },
    });
  }

  async function phoneOf(person: { employeeCode: string }) {
    const phone = await newPhone();
    await must(phone.signIn(person));
    return phone;
  }

  return async function setUp() {
    timeline = createTimeline();
    const team = await createTeam(gateway);
    const task = await team.addTask();
    const phone = await phoneOf(team.technician);
    return {
      ...timeline,
      gateway,
      erp: gateway.erp,
      team,
      task,
      lift: team.liftA.id,
      phone,
      phoneOf,
      newPhone,
    };
  };
}
