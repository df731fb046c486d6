import type { Signals } from '@emt/client';

/** Only Chromium on a phone tells what kind of connection it has. Any other is taken for a desk's. */
type Connected = Navigator & { connection?: EventTarget & { type?: string } };

export function watchNetwork(report: Signals['network']): void {
  const { connection }: Connected = navigator;
  const tell = (): void => report({ connected: navigator.onLine, wifi: connection?.type !== 'cellular' });
  tell();
  addEventListener('online', tell);
  addEventListener('offline', tell);
  connection?.addEventListener('typechange', tell);
}
