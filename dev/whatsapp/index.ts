export { metaCodes } from './rules';
export { serveWhatsApp } from './server';
export { createWhatsAppStandIn, type InboxMessage, type WhatsAppStandIn } from './stand-in';
export { postStatuses } from './webhooks';
