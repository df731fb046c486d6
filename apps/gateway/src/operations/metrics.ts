import { Counter, Histogram, Registry } from 'prom-client';

export interface Metrics {
  registry: Registry;
  requestSeconds: Histogram<'method' | 'route' | 'status'>;
  refusedEntries: Counter<'reason'>;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  return {
    registry,
    requestSeconds: new Histogram({
      name: 'gateway_request_seconds',
      help: 'Time to answer a request.',
      labelNames: ['method', 'route', 'status'],
      buckets: [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10],
      registers: [registry],
    }),
    refusedEntries: new Counter({
      name: 'gateway_refused_entries_total',
      help: 'Outbox entries refused.',
      labelNames: ['reason'],
      registers: [registry],
    }),
  };
}
