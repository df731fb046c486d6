export { metaCodes } from './rules';
export { serveWhatsApp } from './server';
export { createWhatsAppStandIn, type InboxMessage } from './stand-in';
export { postStatuses } from './webhooks';
