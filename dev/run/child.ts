import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export interface Child {
  /** Resolves with the first reply from an address that the child serves. Rejects if it ends first. */
  answers: (url: string) => Promise<string>;
  stop: () => Promise<void>;
}

export const rootFolder = fileURLToPath(new URL('../..', import.meta.url));

const children: { ended: Promise<unknown>; stop: Child['stop'] }[] = [];
const ownExitMs = 2000;

/** A terminal signals the children too, and a second signal would cut their shutdown short. So they get a moment. */
export async function stopChildren(): Promise<void> {
  await Promise.race([Promise.all(children.map(({ ended }) => ended)), setTimeout(ownExitMs)]);
  await Promise.all(children.map(({ stop }) => stop()));
}

/** Runs a package's command with no shell in between, so that a signal reaches it. It ends when this process does. */
export function startChild(command: string, args: string[], { env, ...options }: SpawnOptions): Child {
  const script = createRequire(import.meta.url).resolve(command);
  const child = spawn(process.execPath, [script, ...args], {
    cwd: rootFolder,
    ...options,
    env: { ...process.env, ...env },
  });
  const kill = (): boolean => child.kill();
  process.on('exit', kill);
  const ended = once(child, 'exit').then(() => process.off('exit', kill));

  async function stop(): Promise<void> {
    kill();
    await ended;
  }
  children.push({ ended, stop });

  return {
    async answers(url) {
      while (child.exitCode === null && child.signalCode === null) {
        const reply = await fetch(url).catch(() => undefined);
        if (reply) return reply.text();
        await setTimeout(200);
      }
      throw new Error(`${command} ended before ${url} answered.`);
    },
    stop,
  };
}
