import { languages, refuse, type Employee } from '@emt/domain';
import { create as contentDisposition } from 'content-disposition';
import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import type { Context } from '../context';
import type { Db } from '../db/connection';
import { onlyRow } from '../db/statements';
import type { App } from '../http/app';
import { erpIdParams } from '../http/params';
import { mayRead, readableBy } from '../tasks/scope';
import type { Reports } from './reports';

type Needs = Pick<Context, 'reports'>;
type Access = (db: Db, person: Employee, id: string) => Promise<boolean>;

interface Printable {
  path: string;
  summary: string;
  print: Exclude<keyof Reports, 'close'>;
  access: Access;
}

/** Asks about open and completed tasks apart, since each kind has an index of its own. */
async function hasTaskAt(db: Db, person: Employee, clientId: string | RawBuilder<string>): Promise<boolean> {
  const task = sql`select from tasks where client_id = ${clientId} and ${readableBy(person)}`;
  const { found } = await onlyRow(
    db,
    sql<{ found: boolean }>`
      select exists (${task} and completed_at is null) or exists (${task} and completed_at is not null) as found`,
  );
  return found;
}

const hasTaskAtSiteOf: Access = (db, person, elevatorId) =>
  hasTaskAt(db, person, sql`(select client_id from elevators where id = ${elevatorId})`);

const report: Printable = {
  path: '/tasks/:id/report.pdf',
  summary: "A task's report: a draft until it is approved, and sealed from then on",
  print: 'report',
  access: mayRead,
};

const sitePapers: Printable[] = [
  {
    path: '/elevators/:id/logbook.pdf',
    summary: "An elevator's approved visits, readings, parts and findings",
    print: 'logbook',
    access: hasTaskAtSiteOf,
  },
  {
    path: '/elevators/:id/labels.pdf',
    summary: "An elevator's QR label",
    print: 'elevatorLabel',
    access: hasTaskAtSiteOf,
  },
  {
    path: '/clients/:id/labels.pdf',
    summary: "QR labels for all of a client's elevators, eight to an A4 sheet",
    print: 'clientLabels',
    access: hasTaskAt,
  },
];

const querystring = z.object({
  lang: z
    .string()
    .trim()
    .toLowerCase()
    .transform((given) => given || undefined)
    .pipe(z.enum(languages).optional())
    .optional()
    .describe(`One of ${languages.join(', ')}. By default the client's language, then the company's.`),
});

const response = {
  200: {
    description: 'The PDF',
    content: { 'application/pdf': { schema: z.unknown().meta({ type: 'string', format: 'binary' }) } },
  },
};

function addRoute(
  app: App,
  { reports }: Needs,
  { path, summary, print, access }: Omit<Printable, 'access'> & { access?: Access },
): void {
  app.get(
    path,
    { schema: { summary, params: erpIdParams, querystring, response } },
    async ({ database, caller, params, query }, reply) => {
      if (access && !(await database.run((db) => access(db, caller.employee, params.id))))
        return reply.refuse(refuse('not_found'));
      const pdf = await reports[print](database, params.id, query.lang);
      if (!pdf.ok) return reply.refuse(pdf);
      return reply
        .type('application/pdf')
        .header('content-disposition', contentDisposition(pdf.value.fileName, { type: 'inline' }))
        .send(pdf.value.bytes);
    },
  );
}

export function reportRoute(employees: App, needs: Needs): void {
  addRoute(employees, needs, report);
}

export function sitePaperRoutes(supervisors: App, needs: Needs): void {
  for (const paper of sitePapers) addRoute(supervisors, needs, paper);
}

/** The ERP may print everything. */
export function erpPdfRoutes(erp: App, needs: Needs): void {
  for (const { path, summary, print } of [report, ...sitePapers])
    addRoute(erp, needs, { path: `/erp${path}`, summary, print });
}
