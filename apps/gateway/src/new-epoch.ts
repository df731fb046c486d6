import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { blame, runCommand } from './operations/command';
import { readSettings, settingsSchema } from './settings';
import { beginNewEpoch } from './sync/epoch';

await runCommand(async () => {
  const { DATABASE_URL } = readSettings(settingsSchema.pick({ DATABASE_URL: true }), process.env);
  await migrate(DATABASE_URL).catch(blame('DATABASE_URL'));
  const database = openDatabase(DATABASE_URL, 1);
  const epoch = await database.run((db) => beginNewEpoch(db, new Date()));
  await database.close();
  console.log(`The epoch is now ${epoch}. Phones will send their last 7 days of work again.`);
});
