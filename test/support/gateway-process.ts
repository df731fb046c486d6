import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { connect } from './api';

const main = fileURLToPath(new URL('../../apps/gateway/src/main.ts', import.meta.url));

/**
 * The production gateway, as `npm start` runs it, but with no settings other than these. If it exits instead of
 * becoming ready, this rejects with what it printed.
 */
export async function spawnGateway(variables: Record<string, string | undefined>) {
  const child = spawn(process.execPath, ['--import', import.meta.resolve('tsx'), main], {
    // Away from the developer's own `.env`.
    cwd: tmpdir(),
    env: variables,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const closed = once(child, 'close').then(([code]) => code as number | null);
  const lines: string[] = [];
  const workerPids = new Set<number>();
  createInterface(child.stderr).on('line', (line) => lines.push(line));

  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      lines.push(line);
      if (line.includes('"msg":"Server listening')) workerPids.add(JSON.parse(line).pid);
      if (line.includes('"msg":"ready"')) resolve(JSON.parse(line).port);
    });
    void closed.then((code) => reject(new Error(`The gateway exited with ${code}: ${lines.join('\n')}`)));
  });

  return {
    ...connect(`http://127.0.0.1:${port}`),
    /** All that it has printed. */
    lines,
    workerPids,
    /** Gives the exit code. */
    stop() {
      child.kill('SIGTERM');
      return closed;
    },
    async kill() {
      for (const pid of workerPids) process.kill(pid, 'SIGKILL');
      child.kill('SIGKILL');
      await closed;
    },
  };
}

export type GatewayProcess = Awaited<ReturnType<typeof spawnGateway>>;
