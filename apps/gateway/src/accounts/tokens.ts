import { uuid } from '@emt/domain';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';

/** A token only names a session. The session's row says whether it is still good, so the token has no expiry. */
export interface Tokens {
  issue: (employeeId: string, sessionId: string) => Promise<string>;
  /** Null unless this gateway's secret signed it. */
  sessionIdOf: (token: string) => Promise<string | null>;
}

export function createTokens(secret: string): Tokens {
  const key = new TextEncoder().encode(secret);
  // A signature stays valid for ever, and every phone shows the same one every 5 s.
  const verified = new LRUCache<string, string>({ max: 20_000 });

  return {
    issue: (employeeId, sessionId) =>
      new SignJWT()
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(employeeId)
        .setJti(sessionId)
        .setIssuedAt()
        .sign(key),

    async sessionIdOf(token) {
      const known = verified.get(token);
      if (known || token === '') return known ?? null;
      const result = await jwtVerify(token, key, { algorithms: ['HS256'] }).catch(() => null);
      const sessionId = uuid.safeParse(result?.payload.jti).data;
      if (sessionId) verified.set(token, sessionId);
      return sessionId ?? null;
    },
  };
}
