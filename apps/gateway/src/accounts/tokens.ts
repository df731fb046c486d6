import { roles, uuid, type Employee, type Role } from '@emt/domain';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';

export interface Claims {
  sessionId: string;
  /** As at sign-in. It grants nothing: the employee's row does. */
  role: Role;
}

/** A token only names a session. The session's row says whether it is still good, so the token has no expiry. */
export interface Tokens {
  issue: (employee: Employee, sessionId: string) => Promise<string>;
  /** Null unless this gateway's secret signed it. */
  read: (token: string) => Promise<Claims | null>;
}

const payloadSchema = z
  .object({ jti: uuid, role: z.enum(roles) })
  .transform(({ jti, role }): Claims => ({ sessionId: jti, role }));

export function createTokens(secret: string): Tokens {
  const key = new TextEncoder().encode(secret);
  // A signature stays valid for ever, and every phone shows the same one every 5 s.
  const verified = new LRUCache<string, Claims>({ max: 20_000 });

  return {
    issue: (employee, sessionId) =>
      new SignJWT({ role: employee.role })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(employee.id)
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
