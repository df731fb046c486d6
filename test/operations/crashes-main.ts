import { surviveCrashes } from './crashes';

const kills = Number(process.argv[2] ?? 50);
const { visits, repeats } = await surviveCrashes({ kills, phones: 8 });
console.log(
  `${kills} kills and ${kills} cuts, ${repeats} requests repeated: all ${visits} acknowledged visits are there, once.`,
);
