import { isDeepStrictEqual } from 'node:util';
import { errorSchema, refuse, refuseInvalid, type Refusal } from '@emt/domain';
import * as z from 'zod';
import { explainFault } from './faults';

const resultId = z.string().nullable().describe('As sent, in text. Null if the record had none.');

export const pushReplySchema = z
  .object({
    results: z
      .array(
        z.union([
          z.object({ id: resultId, ok: z.literal(true) }),
          z.object({ id: resultId, ok: z.literal(false), code: errorSchema.shape.code, message: z.string() }),
        ]),
      )
      .describe('One for each record, in the order sent.'),
  })
  .meta({ id: 'PushReply' });
export type PushReply = z.infer<typeof pushReplySchema>;

export const invalid = (field: string, cause: string): Refusal => refuse('invalid', `${field}: ${cause}`);

export const conflict = (field: string, cause: string): Refusal =>
  refuse('version_conflict', `${field}: ${cause}`);

export const unknown = (field: string, kind: string, id: string): Refusal =>
  invalid(field, `No ${kind} has the id "${id}". Push it first, or see why it was refused`);

const identified = z.object({ id: z.union([z.string(), z.number().transform(String)]) });

/** The records of one push. Rules refuse them one by one, and those that are left get written. */
export class Batch<Sent> {
  private readonly elements: { id: string | null; key: string | number }[] = [];
  private readonly standing = new Map<string, Sent>();
  /** By the record's key, or by the element's place if it could not be read. */
  private readonly refusals = new Map<string | number, Refusal>();

  constructor(elements: readonly unknown[], schema: z.ZodType<Sent>, keyOf: (record: Sent) => string) {
    const contested = new Set<string>();
    for (const [place, element] of elements.entries()) {
      const id = identified.safeParse(element).data?.id ?? null;
      const parsed = schema.safeParse(element, { error: explainFault });
      if (!parsed.success) {
        this.elements.push({ id, key: place });
        this.refusals.set(place, refuseInvalid(parsed.error));
        continue;
      }
      const key = keyOf(parsed.data);
      const twin = this.standing.get(key);
      if (twin && !isDeepStrictEqual(twin, parsed.data)) contested.add(key);
      this.elements.push({ id, key });
      this.standing.set(key, parsed.data);
    }
    // Order within a push means nothing, so neither of two differing copies is the later one.
    this.sift((record) =>
      contested.has(keyOf(record)) ? invalid('id', 'Is in this push twice, with different content') : null,
    );
  }

  get records(): Sent[] {
    return [...this.standing.values()];
  }

  /** Refuses the records that a rule objects to, and says whether there were any. */
  sift(rule: (record: Sent) => Refusal | null): boolean {
    const before = this.standing.size;
    for (const [key, record] of this.standing) {
      const refusal = rule(record);
      if (!refusal) continue;
      this.standing.delete(key);
      this.refusals.set(key, refusal);
    }
    return this.standing.size < before;
  }

  reply(): PushReply {
    return {
      results: this.elements.map(({ id, key }) => {
        const refusal = this.refusals.get(key);
        return refusal ? { id, ok: false, code: refusal.code, message: refusal.message } : { id, ok: true };
      }),
    };
  }
}
