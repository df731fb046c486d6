import { access } from 'node:fs/promises';
import { openDatabase } from './db/database';
import { blame, runCommand } from './operations/command';
import { recheckSeals } from './reports/recheck';
import { readSettings, settingsSchema } from './settings';

await runCommand(async () => {
  const needed = settingsSchema.pick({ DATABASE_URL: true, MEDIA_DIR: true });
  const { DATABASE_URL, MEDIA_DIR } = readSettings(needed, process.env);
  await access(MEDIA_DIR).catch(blame('MEDIA_DIR'));
  const database = openDatabase(DATABASE_URL, 1);
  const counts = { checked: 0, differing: 0 };
  try {
    for await (const { taskId, faults } of recheckSeals(database, MEDIA_DIR)) {
      counts.checked++;
      if (faults.length > 0) counts.differing++;
      for (const fault of faults) console.log(`Task ${JSON.stringify(taskId)}: ${fault}.`);
    }
  } catch (error) {
    blame('DATABASE_URL')(error);
  }
  await database.close();
  console.log(`Sealed reports checked: ${counts.checked}. Differing: ${counts.differing}.`);
  if (counts.differing > 0) process.exitCode = 1;
});
