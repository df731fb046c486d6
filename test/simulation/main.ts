import { parseArgs } from 'node:util';
import { startSimulator } from './simulator';

const { values } = parseArgs({
  options: {
    seeds: { type: 'string', default: '1000' },
    from: { type: 'string', default: '1' },
    replay: { type: 'string' },
  },
});
const first = Number(values.replay ?? values.from);
const count = values.replay ? 1 : Number(values.seeds);
if (!Number.isInteger(first) || !Number.isInteger(count) || count < 1) {
  console.error('Usage: npm run simulate -- [--seeds 1000] [--from 1] | --replay <seed>');
  process.exit(2);
}

const simulator = await startSimulator();
const totals = { seeds: 0, failed: 0, entries: 0, approvals: 0, restores: 0 };
let interrupted = false;
process.once('SIGINT', () => (interrupted = true));

for (let seed = first; seed < first + count && !interrupted; seed++) {
  const breaches = await simulator.run(seed).then(
    (run) => {
      if (values.replay) console.log(run.trace.join('\n'));
      totals.entries += run.accepted.length;
      totals.approvals += run.approvals;
      totals.restores += run.restores;
      return run.breaches;
    },
    (fault: Error) => [String(fault.stack)],
  );
  if (breaches.length > 0) {
    totals.failed += 1;
    console.log(`Seed ${seed} failed. To replay it: npm run simulate -- --replay ${seed}`);
    for (const breach of breaches) console.log(`  ${breach}`);
  }
  if (++totals.seeds % 100 === 0) console.log(`${totals.seeds} of ${count} seeds run`);
}

await simulator.stop();
console.log(
  `${totals.seeds - totals.failed} of ${totals.seeds} seeds passed, with ${totals.entries} entries accepted, ` +
    `${totals.approvals} reports approved and ${totals.restores} restores.`,
);
process.exitCode = totals.failed > 0 ? 1 : 0;
