import type { FailureReason } from '@emt/client';
import type { Entry } from '@emt/domain';
import { useMemo } from 'react';
import { useClient, useLiveInView } from '../../hooks';

export interface Problem {
  id: string;
  taskId: string;
  clientName: string;
  at: string;
  reason: FailureReason;
  /** Null for a file that could not be sent. */
  entry: Entry | null;
}

/** What needs attention: the entries that the gateway refused, and the files that failed. */
export function useProblems(): Problem[] {
  const client = useClient();
  const refused = useLiveInView(client.refused);
  const uploads = useLiveInView(client.uploads);
  const views = useLiveInView(client.tasks);

  return useMemo(
    () => [
      ...refused.map(({ entry, failure, clientName }) => ({
        id: entry.id,
        taskId: entry.payload.taskId,
        clientName,
        at: entry.createdAt,
        reason: failure.reason,
        entry,
      })),
      ...views.flatMap(({ file }) =>
        file.media.flatMap(({ id, taskId, capturedAt }) => {
          const reason = uploads.get(id)?.failure;
          return reason
            ? { id, taskId, clientName: file.client.name, at: capturedAt, reason, entry: null }
            : [];
        }),
      ),
    ],
    [refused, uploads, views],
  );
}
