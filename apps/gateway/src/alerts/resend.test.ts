import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { metaCodes } from '../../../../dev/whatsapp';
import { createCrew, newNumber, useGateway } from './test/scene';

const { gateway, about } = await useGateway();

async function failToReachClient() {
  const crew = await createCrew(gateway);
  gateway.whatsapp.fail({ to: crew.client.whatsappNumber, code: metaCodes.undeliverable });
  const task = await crew.startTask();
  await gateway.sendAlerts();
  return { crew, task, path: `/deliveries/${(await crew.deliveriesOf(task)).at(-1)!.id}/resend` };
}

test('a failed message goes again to the corrected number, once however often it is asked for', async () => {
  const { crew, task, path } = await failToReachClient();
  const whatsappNumber = newNumber();
  await gateway.erp.save('clients', { ...crew.client, whatsappNumber });

  const replies = await Promise.all([crew.desk.post(path), crew.desk.post(path)]);
  expect(replies.map(({ body }) => body)).toEqual([{ ok: true }, { ok: true }]);
  expect(await crew.alertStatesOf(task)).toEqual(['pending']);
  await gateway.sendAlerts();
  await crew.desk.post(path);
  await gateway.sendAlerts();
  expect(about(task, whatsappNumber)).toHaveLength(1);
  expect(await crew.alertStatesOf(task)).toEqual(['sent']);
});

test('nothing is sent again to a client who has opted out since', async () => {
  const { crew, task, path } = await failToReachClient();
  await gateway.erp.save('clients', { ...crew.client, whatsappNumber: null });
  expect((await crew.desk.post(path)).status).toBe(409);
  expect(await crew.alertStatesOf(task)).toEqual(['failed']);
});

test("only the team's supervisor sees deliveries and sends them again", async () => {
  const { crew, task, path } = await failToReachClient();
  const { desk: stranger } = await createCrew(gateway);
  const list = `/tasks/${encodeURIComponent(task.id)}/deliveries`;
  const replies = await Promise.all([
    crew.phone.get(list),
    crew.phone.post(path),
    stranger.get(list),
    stranger.post(path),
    crew.desk.post(`/deliveries/${randomUUID()}/resend`),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([403, 403, 404, 404, 404]);
});
