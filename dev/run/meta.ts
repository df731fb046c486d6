import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { WhatsAppMode } from '../page/state';
import { createWhatsAppStandIn, postStatuses, serveWhatsApp, type InboxMessage } from '../whatsapp';

const deliveryMs = 1500;

export interface Meta {
  /** The settings that point a gateway's real WhatsApp adapter here. */
  variables: Record<string, string>;
  inbox: () => InboxMessage[];
  mode: () => WhatsAppMode;
  setMode: (mode: WhatsAppMode) => void;
  stop: () => Promise<void>;
}

/** The WhatsApp stand-in behind the Cloud API's routes. It reports each message as delivered, as Meta would. */
export async function startMeta(gatewayUrl: string): Promise<Meta> {
  const account = {
    WHATSAPP_TOKEN: randomUUID(),
    WHATSAPP_PHONE_NUMBER_ID: '100200300',
    WHATSAPP_APP_SECRET: randomUUID(),
    WHATSAPP_VERIFY_TOKEN: randomUUID(),
  };
  const standIn = createWhatsAppStandIn();
  let mode: WhatsAppMode = 'working';

  async function reportDelivered(id: string): Promise<void> {
    await setTimeout(deliveryMs);
    const message = standIn.inbox().find((each) => each.id === id);
    if (message)
      await postStatuses(gatewayUrl, account.WHATSAPP_APP_SECRET, [{ message, status: 'delivered' }]);
  }

  const server = await serveWhatsApp(
    {
      ...standIn,
      async send(message) {
        const reply = await standIn.send(message);
        // The gateway may be reloading. The message then stays "sent".
        if (reply.ok) reportDelivered(reply.id).catch(() => undefined);
        return reply;
      },
    },
    account,
  );

  return {
    variables: { ...account, WHATSAPP_BASE_URL: server.url },
    inbox: standIn.inbox,
    mode: () => mode,
    setMode(next) {
      mode = next;
      standIn.recover();
      if (mode === 'failing') standIn.fail();
      if (mode === 'throttling') standIn.throttle();
    },
    stop: server.close,
  };
}
