import type { Job, PressReply, Printed } from '../job';
import { labelsData } from './labels';
import { logbookData } from './logbook';
import { loadPhotos } from './photos';
import { reportData } from './report';
import { createTypesetter } from './typesetter';
import { createWording } from './wording';

// The process that turns jobs into PDFs. Only its channel to the gateway keeps it alive, so it cannot be orphaned.

const typesetter = createTypesetter();

async function print(job: Job): Promise<Printed> {
  if (job.kind !== 'report') {
    const wording = createWording(job.language, job.company);
    const data = job.kind === 'logbook' ? logbookData(job, wording) : await labelsData(job, wording);
    return { bytes: typesetter.typeset(job.kind, data), lostMediaIds: [] };
  }
  const photos = await loadPhotos(job.photos);
  const data = reportData(job, createWording(job.language, job.report.company), photos);
  return {
    bytes: typesetter.typeset(job.kind, data, photos),
    lostMediaIds: job.photos.map(({ id }) => id).filter((id) => !photos.has(id)),
  };
}

process.on('message', (job: Job) => {
  void print(job)
    .catch((error: unknown) => ({ error }))
    .then((reply: PressReply) => process.send?.(reply, typesetter.release));
});

// A terminal or systemd signals every process at once, and the gateway still has requests to finish then.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
