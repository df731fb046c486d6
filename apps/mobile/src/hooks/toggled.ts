import { useReducer } from 'react';

function toggle(ids: ReadonlySet<string>, id: string): ReadonlySet<string> {
  const next = new Set(ids);
  if (!next.delete(id)) next.add(id);
  return next;
}

/** Which rows are ticked or unfolded. A long list reuses its rows, so they cannot hold that themselves. */
export const useToggled = (): [ids: ReadonlySet<string>, toggle: (id: string) => void] =>
  useReducer(toggle, new Set<string>());
