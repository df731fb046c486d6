import type { App } from '../http/app';
import type { Metrics } from './metrics';

/** Asked every few seconds, so their successes would drown the log. */
const polled = new Set(['/sync', '/health', '/health/live']);

/** Times and logs each request under its route's pattern: the address itself holds ids, searches and tokens. */
export function observeRequests(app: App, metrics: Metrics): void {
  app.addHook('onResponse', (request, reply, done) => {
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? 'unknown',
      status: reply.statusCode,
    };
    metrics.requestSeconds.observe(labels, reply.elapsedTime / 1000);
    const level = labels.status === 200 && polled.has(labels.route) ? 'debug' : 'info';
    request.log[level]({ ...labels, ms: Math.round(reply.elapsedTime) }, 'request');
    done();
  });
}
