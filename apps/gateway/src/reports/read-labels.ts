import type { Context } from '../context';
import type { Db } from '../db/connection';
import type { Source } from './job';

/** The labels of one elevator, or of all of a client's. A client with no elevators has none. */
export async function readLabels(
  { company }: Pick<Context, 'company'>,
  db: Db,
  owner: 'elevators' | 'clients',
  id: string,
): Promise<Source | undefined> {
  const elevators = await db
    .selectFrom('elevators')
    .innerJoin('clients', 'clients.id', 'elevators.clientId')
    .select(['label', 'model', 'qrCode', 'name as clientName', 'language as clientLanguage'])
    .where(`${owner}.id`, '=', id)
    .orderBy('elevators.id')
    .execute();
  if (!elevators[0]) return undefined;
  const { clientName, clientLanguage } = elevators[0];
  return { document: { kind: 'labels', company, clientName, elevators }, clientLanguage };
}
