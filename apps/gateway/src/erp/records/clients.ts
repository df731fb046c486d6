import { latitude, longitude, searchKey, type ClientSite } from '@emt/domain';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Context } from '../../context';
import type { Db } from '../../db/connection';
import { insertRows, writeTogether } from '../../db/statements';
import { renewTasks } from '../../tasks/files';
import { erpLimits } from '../limits';
import { among } from './among';
import * as field from './fields';
import { byId, differs, idsOf, type Kind } from './kind';

/** A task's file holds its client and all of that client's elevators. */
export const renewTasksAt = (db: Db, clientIds: readonly string[], now: Date): Promise<void> =>
  renewTasks(db, sql`completed_at is null and ${among('clientId', clientIds)}`, now);

export const clientKind = ({ settings, clock }: Pick<Context, 'settings' | 'clock'>): Kind<ClientSite> => ({
  name: 'Client',
  schema: z
    .object({
      id: field.id,
      name: field.name,
      whatsappNumber: field.orNull(field.phoneNumber(settings.COMPANY_COUNTRY)),
      address: field.description(erpLimits.addressChars),
      lat: field.numeric(latitude),
      lng: field.numeric(longitude),
      contractNo: field.detail,
      language: field.orNull(field.language),
    })
    .refine(({ lat, lng }) => lat !== 0 || lng !== 0, {
      path: ['lat'],
      error: 'A lat and lng of 0,0 is the position that an ERP gives a site that was never located',
    }),

  save: (batch, database) =>
    database.transaction(async (db) => {
      const { records } = batch;
      const stored = byId(
        await db
          .selectFrom('clients')
          .selectAll()
          .where(among('id', idsOf(records)))
          .execute(),
      );
      const rows = records
        .filter((client) => differs(client, stored.get(client.id)))
        .map((client) => ({
          ...client,
          searchKey: searchKey(`${client.name} ${client.address} ${client.contractNo}`),
        }));
      if (rows.length === 0) return;
      await writeTogether(db, insertRows('clients', rows, ['id']));
      await renewTasksAt(db, idsOf(rows), new Date(clock.nowMs()));
    }),
});
