import { refuse, type LoginReply, type Outcome } from '@emt/domain';
import type { Context } from '../context';
import type { Queries } from '../db/database';
import { createQueue } from '../db/queue';
import { bindDevice } from '../devices/binding';
import { passwordMatches } from './passwords';
import { throttled } from './throttle';

type Needs = Pick<Context, 'clock' | 'tokens' | 'company'>;

const lookupsAtOnce = 2;
/** About as many as one process can hash before a phone gives up waiting. */
const maxUnderWay = 2000;

interface SignIn {
  employeeCode: string;
  password: string;
  model: string;
  installId: string;
  address: string;
}

/** The device's state is revealed only after a correct password. */
async function signIn(
  { clock, tokens, company }: Needs,
  database: Queries,
  { employeeCode, password, model, installId, address }: SignIn,
): Promise<Outcome<LoginReply>> {
  const nowMs = clock.nowMs();
  const account = await database.run((db) =>
    db
      .selectFrom('employees')
      .leftJoin('devices', (join) =>
        join.onRef('devices.employeeId', '=', 'employees.id').on('unboundAt', 'is', null),
      )
      .select(['employees.id', 'passwordHash', 'installId'])
      .where('employeeCode', '=', employeeCode)
      .where('active', '=', true)
      .executeTakeFirst(),
  );
  const attempt = { employeeCode, address, fromBoundDevice: account?.installId === installId, nowMs };
  const verdict = await throttled(database, attempt, () => passwordMatches(account?.passwordHash, password));
  if (verdict !== 'right' || !account)
    return refuse(verdict === 'throttled' ? 'throttled' : 'invalid_credentials');

  return database.transaction(async (db) => {
    // Read again under a lock: a reset or deactivation during the slow check must not leave a new session behind it.
    const employee = await db
      .selectFrom('employees')
      .select(['id', 'employeeCode', 'name', 'role', 'supervisorId', 'language', 'active'])
      .where('id', '=', account.id)
      .where('passwordHash', '=', account.passwordHash)
      .where('active', '=', true)
      .forShare()
      .executeTakeFirst();
    if (!employee) return refuse('invalid_credentials');
    const device = await bindDevice(db, { employeeId: employee.id, installId, model }, new Date(nowMs));
    if (!device.ok) return device;
    const session = await db
      .insertInto('sessions')
      .values({ deviceId: device.value, lastActiveAt: new Date(nowMs) })
      .returning('id')
      .executeTakeFirstOrThrow();
    return {
      ok: true,
      value: { token: await tokens.issue(employee, session.id), employee, company },
    };
  });
}

/** Keeps the start of a shift from holding up the people who are already at work. */
export function createSignIn(
  needs: Needs,
): (database: Queries, attempt: SignIn) => Promise<Outcome<LoginReply>> {
  const inTurn = createQueue(lookupsAtOnce);
  let underWay = 0;

  return async ({ run, transaction }, attempt) => {
    if (underWay >= maxUnderWay)
      return refuse('throttled', 'Too many people are signing in. Wait and try again.');
    underWay++;
    const database: Queries = { run: (work) => inTurn(() => run(work)), transaction };
    return signIn(needs, database, attempt).finally(() => underWay--);
  };
}
