/** Asks the browser to keep the app's code, and not to evict its unsent work when the disk fills. */
export function keepForOffline(): void {
  if (!isSecureContext) return;
  // A browser may refuse either, as in a private window. The app then works for as long as the page is open.
  void Promise.allSettled([
    navigator.storage.persist(),
    'serviceWorker' in navigator && navigator.serviceWorker.register('/service-worker.js'),
  ]);
}
