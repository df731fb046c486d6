import { hash, timingSafeEqual } from 'node:crypto';

/** Digests are of one length, so comparing them tells nothing of the secret's own. */
export const matchesSecret = (given: string, secret: string): boolean =>
  timingSafeEqual(hash('sha256', given, 'buffer'), hash('sha256', secret, 'buffer'));
