import * as z from 'zod';
import type { Settings } from '../settings';
import { timeoutsMs, type MetaReply, type WhatsApp } from './whatsapp';

const identified = z.object({ id: z.string().min(1) });
const mediaId = identified.transform(({ id }) => id);
const messageId = z.object({ messages: z.tuple([identified]) }).transform(({ messages }) => messages[0].id);
const errorCode = z.object({ error: z.object({ code: z.int32() }) }).transform(({ error }) => error.code);

/** Meta's WhatsApp Cloud API. */
export function createCloudApi(
  settings: Pick<Settings, 'WHATSAPP_BASE_URL' | 'WHATSAPP_PHONE_NUMBER_ID' | 'WHATSAPP_TOKEN'>,
): WhatsApp {
  const sender = `${settings.WHATSAPP_BASE_URL.replace(/\/$/, '')}/${encodeURIComponent(settings.WHATSAPP_PHONE_NUMBER_ID)}`;

  async function post(
    path: string,
    body: string | FormData,
    idSchema: z.ZodType<string>,
    timeoutMs: number,
  ): Promise<MetaReply> {
    // The HTTP status says little: throttling comes as 400, and some permanent faults as 500.
    const reply: unknown = await fetch(`${sender}/${path}`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${settings.WHATSAPP_TOKEN}`,
        ...(typeof body === 'string' && { 'content-type': 'application/json' }),
      },
      body,
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    })
      .then((response) => response.json())
      .catch(() => null);
    const id = idSchema.safeParse(reply).data;
    return id ? { ok: true, id } : { ok: false, code: errorCode.safeParse(reply).data ?? null };
  }

  return {
    send: (message) => post('messages', JSON.stringify(message), messageId, timeoutsMs.send),

    upload({ filename, bytes }) {
      const type = 'application/pdf';
      const form = new FormData();
      form.set('messaging_product', 'whatsapp');
      form.set('type', type);
      form.set('file', new Blob([new Uint8Array(bytes)], { type }), filename);
      return post('media', form, mediaId, timeoutsMs.upload);
    },
  };
}
