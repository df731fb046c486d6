import { createHmac } from 'node:crypto';
import { metaCodes } from './rules';
import type { InboxMessage } from './stand-in';

export interface StatusUpdate {
  message: Pick<InboxMessage, 'id' | 'to' | 'atMs' | 'callbackData'>;
  status: 'sent' | 'delivered' | 'read' | 'failed';
  /** Why it failed. By default, the number is not on WhatsApp. */
  code?: number;
}

export const signatureOf = (body: string, appSecret: string): string =>
  `sha256=${createHmac('sha256', appSecret).update(body).digest('hex')}`;

/** Tells a gateway what became of messages, signed as Meta signs it. Gives the reply's HTTP status. */
export async function postStatuses(
  gatewayUrl: string,
  appSecret: string,
  updates: readonly StatusUpdate[],
): Promise<number> {
  const statuses = updates.map(({ message, status, code = metaCodes.undeliverable }) => ({
    id: message.id,
    status,
    timestamp: String(Math.floor(message.atMs / 1000)),
    recipient_id: message.to.slice(1),
    biz_opaque_callback_data: message.callbackData,
    errors: status === 'failed' ? [{ code, title: 'The message was not delivered.' }] : undefined,
  }));
  const body = JSON.stringify({
    object: 'whatsapp_business_account',
    entry: [
      { id: '1', changes: [{ field: 'messages', value: { messaging_product: 'whatsapp', statuses } }] },
    ],
  });
  const response = await fetch(`${gatewayUrl}/webhooks/whatsapp`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-hub-signature-256': signatureOf(body, appSecret) },
    body,
  });
  await response.arrayBuffer();
  return response.status;
}
