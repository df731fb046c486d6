import type { Language } from '@emt/domain';

export type TemplateComponent =
  | { type: 'header'; parameters: [{ type: 'document'; document: { id: string; filename: string } }] }
  | { type: 'body'; parameters: { type: 'text'; text: string }[] };

/** The body of the Cloud API's `POST /{phone-number-id}/messages`. */
export interface TemplateMessage {
  messaging_product: 'whatsapp';
  /** With its `+`, or Meta prefixes the sender's country code. */
  to: string;
  type: 'template';
  template: { name: string; language: { code: Language }; components: TemplateComponent[] };
  /** Comes back in status webhooks. */
  biz_opaque_callback_data: string;
}

export interface Pdf {
  filename: string;
  bytes: Uint8Array;
}

/** `code` is Meta's error code, or null when no reply of Meta's came back. */
export type MetaReply = { ok: true; id: string } | { ok: false; code: number | null };

/** Neither call rejects, and each settles within its `timeoutsMs`. */
export interface WhatsApp {
  /** Gives the message's id, which means only that Meta accepted it. */
  send: (message: TemplateMessage) => Promise<MetaReply>;
  /** Gives the media id by which a message can carry the file. */
  upload: (pdf: Pdf) => Promise<MetaReply>;
}

export const timeoutsMs: Record<keyof WhatsApp, number> = { send: 15_000, upload: 60_000 };
