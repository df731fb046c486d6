export type * from './api';
export type * from './ports';
export { createClient } from './client';
export { isHopeless } from './media/uploads';
