import { getPriority } from 'node:os';

// A press that does what its job says, and otherwise tells who it is.
process.on('message', (order) => {
  if (order === 'crash') process.exit(1);
  if (order === 'hang') return;
  const bytes = Buffer.from(JSON.stringify({ pid: process.pid, priority: getPriority() }));
  process.send?.(order === 'fail' ? { error: new Error('No such layout') } : { bytes, lostMediaIds: [] });
});
