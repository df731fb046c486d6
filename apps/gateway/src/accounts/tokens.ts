import { roles, uuid, type Employee } from '@emt/domain';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';

export interface Claims {
  sessionId: string;
  /** As at sign-in. It grants nothing: the employee's row does. */
  person: Pick<Employee, 'id' | 'role'>;
}

/** A token only names a session. The session's row says whether it is still good, so the token has no expiry. */
export interface Tokens {
  issue: (claims: Claims) => Promise<string>;
  /** Null unless this gateway's secret signed it. */
  read: (token: string) => Promise<Claims | null>;
}

const payloadSchema = z
  .object({ jti: uuid, sub: z.string(), role: z.enum(roles) })
  .transform(({ jti, sub, role }): Claims => ({ sessionId: jti, person: { id: sub, role } }));

export function createTokens(secret: string): Tokens {
  const key = new TextEncoder().encode(secret);
  // A signature stays valid for ever, and every phone shows the same one every 5 s.
  const verified = new LRUCache<string, Claims>({ max: 20_000 });

  return {
    issue: ({ sessionId, person }) =>
      new SignJWT({ role: person.role })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(person.id)
        .setJti(sessionId)
        .setIssuedAt()
        .sign(key),

    async read(token) {
      const known = verified.get(token);
      if (known || token === '') return known ?? null;
      const result = await jwtVerify(token, key, { algorithms: ['HS256'] }).catch(() => null);
      const claims = payloadSchema.safeParse(result?.payload).data;
      if (claims) verified.set(token, claims);
      return claims ?? null;
    },
  };
}
