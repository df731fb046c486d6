export type { Clock } from './context';
export { openDatabase } from './db/database';
export { migrate } from './db/migrate';
export { createGateway, type GatewayParts } from './gateway';
export { createLog } from './operations/log';
export { readSettings, settingsSchema } from './settings';
