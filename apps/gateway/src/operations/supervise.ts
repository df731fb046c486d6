import cluster from 'node:cluster';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { FastifyBaseLogger } from 'fastify';
import { AggregatorRegistry } from 'prom-client';
import type { Settings } from '../settings';
import { blame } from './command';

/** Shorter than the 30 s after which Kubernetes kills. Phones resume whatever is cut. */
const shutdownGraceMs = 25_000;
const restartDelayMs = 1000;

/** On a port of its own, so that the proxy in front of the API never exposes it. */
async function serveMetrics(host: string, port: number): Promise<void> {
  const registry = new AggregatorRegistry();
  const server = createServer((_request, response) => {
    registry.clusterMetrics().then(
      (text) => response.writeHead(200, { 'content-type': registry.contentType }).end(text),
      () => response.writeHead(503).end(),
    );
  });
  await once(server.listen(port, host).unref(), 'listening').catch(blame('METRICS_HOST and METRICS_PORT'));
}

/** Keeps `PROCESSES` serving processes running on one port, until it is signalled or one fails to start. */
export async function supervise(settings: Settings, log: FastifyBaseLogger): Promise<void> {
  let state: 'starting' | 'serving' | 'stopping' = 'starting';
  let listening = 0;

  function stop(): void {
    if (state === 'stopping') return;
    state = 'stopping';
    log.info('stopping');
    for (const worker of Object.values(cluster.workers ?? {})) worker?.process.kill('SIGTERM');
    setTimeout(() => process.exit(1), shutdownGraceMs).unref();
  }

  function fork(): void {
    // A process that dies while being told something also exits, which is dealt with below.
    if (state !== 'stopping') cluster.fork().on('error', () => undefined);
  }

  cluster.on('listening', (_worker, { port }) => {
    if (state !== 'starting' || ++listening < settings.PROCESSES) return;
    state = 'serving';
    log.info({ host: settings.HOST, port, processes: listening }, 'ready');
  });
  cluster.on('exit', (worker, code, signal) => {
    if (state === 'starting') {
      process.exitCode = 1;
      stop();
    } else if (state === 'serving') {
      log.error({ workerPid: worker.process.pid, code, signal }, 'a process died and is being replaced');
      setTimeout(fork, restartDelayMs);
    }
  });
  process.on('SIGTERM', stop).on('SIGINT', stop);

  if (settings.METRICS_PORT) await serveMetrics(settings.METRICS_HOST, settings.METRICS_PORT);
  for (let count = 0; count < settings.PROCESSES; count++) fork();
}
