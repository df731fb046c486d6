import * as domain from '@emt/domain';
import * as z from 'zod';

/** The domain's schemas that several routes share. The gateway's own name themselves with `.meta({ id })`. */
const shared = {
  Answer: domain.answerSchema,
  ChecklistItem: domain.checklistItemSchema,
  ChecklistTemplate: domain.checklistTemplateSchema,
  Client: domain.clientSchema,
  Company: domain.companySchema,
  Device: domain.deviceSchema,
  Employee: domain.employeeSchema,
  Entry: domain.entrySchema,
  Error: domain.errorSchema,
  Finding: domain.findingSchema,
  Hold: domain.holdSchema,
  Instant: domain.instant,
  Label: domain.labelSchema,
  MediaItem: domain.mediaItemSchema,
  Milestone: domain.milestoneSchema,
  Missing: domain.missingSchema,
  Part: domain.partSchema,
  Repair: domain.repairSchema,
  Scan: domain.scanSchema,
  ServiceState: domain.serviceStateSchema,
  Signature: domain.signatureSchema,
  StatusChange: domain.statusChangeSchema,
  TaskFile: domain.taskFileSchema,
  Uuid: domain.uuid,
  Visit: domain.visitSchema,
  WorkNote: domain.workNoteSchema,
};

/** Left to itself, the page makes a sample from the pattern, which here checks only the century. */
const samples: Partial<Record<string, object>> = { Instant: { examples: ['2027-03-01T09:00:00+03:00'] } };

/** Documents a value that its route takes unparsed, to refuse a malformed one alone. */
export const entryReference = { $ref: '#/components/schemas/EntryInput' };

/** A schema with an id becomes a component, which routes refer to instead of repeating it. */
export function nameSharedSchemas(): void {
  for (const [id, schema] of Object.entries(shared))
    z.globalRegistry.add(schema, { ...schema.meta(), ...samples[id], id });
}

const firstNamed = new Map<string, z.ZodType>();

/** Names a schema that each gateway builds anew. A process has one registry, so the first stands for them all. */
export function namedOnce(id: string, schema: z.ZodType): z.ZodType {
  const named = firstNamed.get(id) ?? schema.meta({ id });
  firstNamed.set(id, named);
  return named;
}

/** Each named schema is generated both as an input and as an output, though most are only ever one. */
export function componentsUsedBy(paths: unknown, schemas: Record<string, unknown>): Record<string, unknown> {
  const namesIn = (part: unknown): string[] =>
    JSON.stringify(part).match(/(?<="#\/components\/schemas\/)\w+/g) ?? [];
  const used = new Set(namesIn(paths));
  for (const name of used) for (const inner of namesIn(schemas[name])) used.add(inner);
  return Object.fromEntries(
    Object.entries(schemas)
      .filter(([name]) => used.has(name))
      .sort(([one], [other]) => one.localeCompare(other)),
  );
}
