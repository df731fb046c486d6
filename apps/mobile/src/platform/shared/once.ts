/** Callers share one run of `work`. A run that fails is forgotten, so that the next caller tries again. */
export function onceItSucceeds<Value>(work: () => Promise<Value>): () => Promise<Value> {
  let run: Promise<Value> | null = null;
  return () =>
    (run ??= work().catch((error: unknown) => {
      run = null;
      throw error;
    }));
}
