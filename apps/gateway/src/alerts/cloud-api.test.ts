import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { createWhatsAppStandIn, metaCodes, serveWhatsApp } from '../../../../dev/whatsapp';
import { createCloudApi } from './cloud-api';
import type { QueuedDelivery } from './delivery';
import { messageOf } from './message';

const account = { WHATSAPP_TOKEN: 'a-token', WHATSAPP_PHONE_NUMBER_ID: '100200300' };
const meta = createWhatsAppStandIn();
const server = await serveWhatsApp(meta, account);
const settings = { ...account, WHATSAPP_BASE_URL: `${server.url}/` };
const whatsapp = createCloudApi(settings);

afterAll(server.close);
afterEach(() => vi.restoreAllMocks());

const message = (more: Partial<QueuedDelivery> = {}) =>
  messageOf(
    {
      id: 'delivery',
      kind: 'status',
      taskId: 'T-1042',
      facts: { client: 'أبراج العليا', status: 'completed', at: '2027-03-01T06:00:00Z' },
      recipient: '+966500000000',
      language: 'ml',
      document: null,
      tries: 0,
      resends: 0,
      ...more,
    },
    'Asia/Riyadh',
  );

test('a message arrives, and its id comes back', async () => {
  expect(await whatsapp.send(message())).toEqual({ ok: true, id: meta.inbox().at(-1)!.id });
  expect(meta.inbox().at(-1)).toMatchObject({
    to: '+966500000000',
    callbackData: 'delivery/0',
    text: expect.stringContaining('പൂർത്തിയായി\nസൈറ്റ്: أبراج العليا'),
  });
});

test('a PDF is uploaded, and arrives byte for byte under its name', async () => {
  const pdf = { filename: 'تقرير.pdf', bytes: new Uint8Array([...Buffer.from('%PDF-1.7\r\n'), 0, 255, 128]) };
  const { id } = (await whatsapp.upload(pdf)) as { id: string };
  await whatsapp.send(message({ kind: 'report', document: { id, filename: pdf.filename } }));
  expect(meta.inbox().at(-1)!.pdf).toEqual(pdf);
});

test.each([metaCodes.recipientThrottled, metaCodes.somethingWentWrong, 0, null])(
  'error code %s comes back as it is, whatever the HTTP status',
  async (code) => {
    meta.fail({ code, times: 1 });
    expect(await whatsapp.send(message())).toEqual({ ok: false, code });
  },
);

test('a wrong token is refused with its code', async () => {
  const stranger = createCloudApi({ ...settings, WHATSAPP_TOKEN: 'another' });
  expect(await stranger.send(message())).toEqual({ ok: false, code: metaCodes.badToken });
});

test('a server that is gone, or never answers, gives no code and no exception', async () => {
  const gone = await serveWhatsApp(meta, account);
  await gone.close();
  const cutOff = createCloudApi({ ...settings, WHATSAPP_BASE_URL: gone.url });
  expect(await cutOff.send(message())).toEqual({ ok: false, code: null });

  const timeout = new AbortController();
  vi.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
  vi.spyOn(meta, 'send').mockImplementation(() => new Promise(() => timeout.abort()));
  expect(await whatsapp.send(message())).toEqual({ ok: false, code: null });
});
