import type { Device } from '@emt/domain';
import type { Expression, SqlBool } from 'kysely';
import type { Db } from '../db/connection';

/** The devices that hold a slot, of those whose row meets `allowed`. */
export async function listDevices(db: Db, allowed: Expression<SqlBool>): Promise<Device[]> {
  const rows = await db
    .selectFrom('devices')
    .innerJoin('employees', 'employees.id', 'devices.employeeId')
    .select(['devices.id', 'employeeId', 'name as employeeName', 'employeeCode', 'model', 'status'])
    .select(['boundAt', 'lastSeenAt', 'unsentCount'])
    .where('unboundAt', 'is', null)
    .where(allowed)
    .orderBy('name')
    .execute();
  return rows.map((row) => ({
    ...row,
    boundAt: row.boundAt.toISOString(),
    lastSeenAt: row.lastSeenAt.toISOString(),
  }));
}
