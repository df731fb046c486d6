import type { ChecklistTemplate, TaskFile, TaskFileData } from '@emt/domain';
import { LRUCache } from 'lru-cache';
import type { Db } from '../db/connection';

export type TemplateRef = readonly [id: string, version: number];

export const templateKey = ([id, version]: TemplateRef): string => `${version}:${id}`;

export interface Templates {
  /** Those that exist, each once. */
  find: (db: Db, refs: readonly TemplateRef[]) => Promise<ChecklistTemplate[]>;
  /** Adds the versions that a file names, and any others that entries are about to name. */
  attach: (db: Db, data: TaskFileData, otherVersions?: readonly number[]) => Promise<TaskFile>;
}

/** A version never changes, so remembering it is always right. */
export function createTemplates(): Templates {
  const known = new LRUCache<string, ChecklistTemplate>({ max: 500 });

  const find: Templates['find'] = async (db, refs) => {
    const found: ChecklistTemplate[] = [];
    for (const [key, [id, version]] of new Map(refs.map((ref) => [templateKey(ref), ref]))) {
      const template =
        known.get(key) ??
        (await db
          .selectFrom('checklistTemplates')
          .select(['id', 'version', 'items'])
          .where('id', '=', id)
          .where('version', '=', version)
          .executeTakeFirst());
      if (!template) continue;
      known.set(key, template);
      found.push(template);
    }
    return found;
  };

  return {
    find,
    async attach(db, data, otherVersions = []) {
      const versions = [
        data.templateVersion,
        ...data.visits.map((visit) => visit.templateVersion),
        ...otherVersions,
      ];
      const refs = versions.map((version) => [data.checklistTemplateId, version] as const);
      return { templates: await find(db, refs), ...data };
    },
  };
}
