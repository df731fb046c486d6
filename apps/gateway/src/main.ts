import cluster from 'node:cluster';
import { migrate } from './db/migrate';
import { openVolume } from './media/volume';
import { blame, runCommand } from './operations/command';
import { createLog } from './operations/log';
import { supervise } from './operations/supervise';
import { readSettings, settingsSchema } from './settings';

await runCommand(async () => {
  const settings = readSettings(settingsSchema, process.env);
  const log = createLog(settings.LOG_LEVEL);
  if (cluster.isWorker) {
    // Imported here, so that the primary does not load a whole gateway that it never runs.
    const { serve } = await import('./operations/serve');
    return serve(settings, log);
  }
  await openVolume(settings.MEDIA_DIR).catch(blame('MEDIA_DIR'));
  await migrate(settings.DATABASE_URL).catch(blame('DATABASE_URL'));
  return supervise(settings, log);
});
