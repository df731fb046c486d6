import type { Language, Role } from '@emt/domain';

export const whatsAppModes = ['working', 'throttling', 'failing'] as const;
export type WhatsAppMode = (typeof whatsAppModes)[number];

export interface Message {
  id: string;
  to: string;
  language: Language;
  text: string;
  atMs: number;
  pdfName: string | undefined;
}

/** What the dev page's server tells it, again and again. */
export interface PageState {
  demoId: string;
  ports: Record<Role, number>;
  whatsApp: WhatsAppMode;
  /** Newest first. */
  messages: Message[];
}
