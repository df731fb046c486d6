import { refuse, type Language, type Outcome } from '@emt/domain';
import type { Context } from '../context';
import type { Db } from '../db/connection';
import type { Queries } from '../db/database';
import type { Source } from './job';
import { createPrinter } from './printer';
import { readLabels } from './read-labels';
import { readLogbook } from './read-logbook';
import { readReport } from './read-report';

export interface Pdf {
  bytes: Buffer;
  fileName: string;
}

/**
 * Checks no access. The language defaults to the client's, then the company's. Refuses with `not_found`, or with
 * `throttled` when too many PDFs are waiting, and rejects if rendering fails.
 */
export type Print = (queries: Queries, id: string, language?: Language) => Promise<Outcome<Pdf>>;

export interface Reports {
  report: Print;
  logbook: Print;
  elevatorLabel: Print;
  clientLabels: Print;
  close: () => Promise<void>;
}

/** ERP ids hold slashes and any script. Fifty characters fit a file system's 255 bytes whichever they are. */
const namePart = (id: string): string =>
  Array.from(id.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-'))
    .slice(-50)
    .join('');

export function createReports(
  needs: Pick<Context, 'clock' | 'company' | 'log' | 'settings' | 'templates' | 'volume'>,
): Reports {
  const printer = createPrinter();

  const printing =
    (read: (db: Db, id: string) => Promise<Source | undefined>): Print =>
    async (queries, id, asked) => {
      const source = await queries.run((db) => read(db, id));
      if (!source) return refuse('not_found');
      const language = asked ?? source.clientLanguage ?? needs.settings.COMPANY_LANGUAGE;
      const printed = await printer.print({ ...source.document, language });
      if (!printed.ok) return printed;
      const { bytes, lostMediaIds } = printed.value;
      if (lostMediaIds.length > 0)
        needs.log.warn({ lostMediaIds }, 'photos are missing or altered on the volume');
      return {
        ok: true,
        value: { bytes, fileName: `${source.document.kind}-${namePart(id)}-${language}.pdf` },
      };
    };

  return {
    report: printing((db, id) => readReport(needs, db, id)),
    logbook: printing((db, id) => readLogbook(needs, db, id)),
    elevatorLabel: printing((db, id) => readLabels(needs, db, 'elevators', id)),
    clientLabels: printing((db, id) => readLabels(needs, db, 'clients', id)),
    close: printer.close,
  };
}
