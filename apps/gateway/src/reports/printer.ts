import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { getPriority, setPriority } from 'node:os';
import { pathToFileURL } from 'node:url';
import { refuse, type Outcome } from '@emt/domain';
import type { Job, PressReply, Printed } from './job';

const loader = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/** On a core that both want, the API gets three quarters. Any lower, and a busy hour would starve the press. */
const niceness = 5;
const timeoutMs = 60_000;
const idleMs = 15 * 60_000;

export interface Printer {
  /** Refuses at once when the queue is full, and rejects if the job fails, crashes the press or outlasts its time. */
  print: (job: Job) => Promise<Outcome<Printed>>;
  close: () => Promise<void>;
}

interface Press {
  child: ChildProcess;
  ended: Promise<unknown>;
}

/** Typst's calls block and cannot be interrupted, so they get a process, which can be killed and can crash alone. */
function startPress(entry: URL): Press {
  const child = fork(entry, {
    execArgv: ['--import', loader, '--expose-gc'],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  // On Linux each thread has its own priority, so it is lowered before the press has started any.
  if (child.pid) setPriority(child.pid, Math.max(getPriority(), niceness));
  return { child, ended: new Promise((resolve) => child.on('exit', resolve).on('error', resolve)) };
}

/** Gives jobs one at a time to a press, which it starts when one is needed and ends when it has long been idle. */
export function createPrinter({
  entry = new URL('press/main.ts', import.meta.url),
  maxJobs = 32,
} = {}): Printer {
  let press: Press | undefined;
  let queue: Promise<unknown> = Promise.resolve();
  let jobs = 0;
  let closed = false;
  let deadline: NodeJS.Timeout | undefined;

  async function stop(): Promise<void> {
    const stopping = press;
    press = undefined;
    stopping?.child.kill('SIGKILL');
    await stopping?.ended;
  }

  function stopAfter(delayMs: number): void {
    clearTimeout(deadline);
    deadline = setTimeout(() => void stop(), delayMs).unref();
  }

  async function run(job: Job): Promise<Printed> {
    if (closed) throw new Error('The gateway is stopping.');
    if (!press?.child.connected) press = startPress(entry);
    const { child, ended } = press;
    stopAfter(timeoutMs);
    child.send(job);
    const reply = await Promise.race([
      once(child, 'message').then(([message]) => message as PressReply),
      ended.then(() => null),
    ]);
    stopAfter(idleMs);
    if (!reply) throw new Error(child.killed ? 'A PDF was not finished in time.' : 'The press crashed.');
    if ('error' in reply) throw new Error('A PDF could not be made.', { cause: reply.error });
    return reply;
  }

  return {
    async print(job) {
      if (jobs >= maxJobs) return refuse('throttled', 'Too many PDFs are being made. Wait and try again.');
      jobs++;
      const printing = queue.then(() => run(job)).finally(() => jobs--);
      // Whatever went wrong, the next job gets a fresh press.
      queue = printing.then(() => undefined, stop);
      return { ok: true, value: await printing };
    },

    close() {
      closed = true;
      clearTimeout(deadline);
      return stop();
    },
  };
}
