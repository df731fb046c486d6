import { inspect } from '../axe';
import { test } from './fixtures';
import { addHistory, tour } from './tour';

for (const look of [
  { language: 'en', colorScheme: 'light' },
  { language: 'ar', colorScheme: 'dark' },
] as const) {
  test(`axe finds nothing serious on the screens of a visit (${look.language}, ${look.colorScheme})`, async ({
    gateway,
    team,
    openVisit,
  }) => {
    await addHistory(gateway, team, [7, 5]);
    const { phone } = await openVisit(
      { visitType: 'emergency', elevatorIds: [team.liftA.id, team.liftB.id] },
      look,
    );
    await tour(phone, team, (screen) => inspect(phone, screen));
  });
}
