import {
  erpId,
  languageChangeSchema,
  loginReplySchema,
  loginRequestSchema,
  passwordChangeSchema,
  refuse,
} from '@emt/domain';
import * as z from 'zod';
import type { Context } from '../context';
import { ok, okReply, type App } from '../http/app';
import { hashPassword, passwordMatches } from './passwords';
import { revokeSessions } from './sessions';
import { createSignIn } from './sign-in';
import { throttled } from './throttle';

export function signInRoute(app: App, context: Pick<Context, 'clock' | 'tokens' | 'company'>): void {
  const signIn = createSignIn(context);
  app.post(
    '/login',
    {
      bodyLimit: 16_384,
      schema: {
        tags: ['App'],
        summary: 'Sign in, and bind the device if the account has none',
        headers: z.looseObject({ 'x-install-id': erpId }),
        body: loginRequestSchema,
        response: { 200: loginReplySchema },
      },
    },
    async (request, reply) => {
      const attempt = { ...request.body, installId: request.headers['x-install-id'], address: request.ip };
      const outcome = await signIn(request.database, attempt);
      return outcome.ok ? outcome.value : reply.refuse(outcome);
    },
  );
}

export function accountRoutes(app: App, { clock }: Pick<Context, 'clock'>): void {
  app.post(
    '/logout',
    { schema: { summary: 'End the session. The device stays bound', response: okReply } },
    async (request) => {
      const { database, caller } = request;
      await database.run((db) =>
        db.updateTable('sessions').set({ revoked: true }).where('id', '=', caller.sessionId).execute(),
      );
      return ok;
    },
  );

  app.post(
    '/me/language',
    { schema: { summary: "Set the employee's language", body: languageChangeSchema, response: okReply } },
    async ({ database, caller, body }) => {
      await database.run((db) =>
        db.updateTable('employees').set(body).where('id', '=', caller.employee.id).execute(),
      );
      return ok;
    },
  );

  app.post(
    '/me/password',
    { schema: { summary: "Change the employee's password", body: passwordChangeSchema, response: okReply } },
    async ({ database, caller, body, ip }, reply) => {
      const { id, employeeCode } = caller.employee;
      const current = await database.run((db) =>
        db.selectFrom('employees').select('passwordHash').where('id', '=', id).executeTakeFirstOrThrow(),
      );
      const attempt = { employeeCode, address: ip, fromBoundDevice: true, nowMs: clock.nowMs() };
      const verdict = await throttled(database, attempt, () =>
        passwordMatches(current.passwordHash, body.currentPassword),
      );
      if (verdict !== 'right')
        return reply.refuse(refuse(verdict === 'wrong' ? 'wrong_password' : 'throttled'));
      const passwordHash = await hashPassword(body.newPassword);
      const changed = await database.transaction(async (db) => {
        // A reset by the ERP in the meantime wins.
        const { numUpdatedRows } = await db
          .updateTable('employees')
          .set({ passwordHash })
          .where('id', '=', id)
          .where('passwordHash', '=', current.passwordHash)
          .executeTakeFirstOrThrow();
        if (numUpdatedRows > 0) await revokeSessions(db, [id], caller.sessionId);
        return numUpdatedRows > 0;
      });
      return changed ? ok : reply.refuse(refuse('wrong_password'));
    },
  );
}
