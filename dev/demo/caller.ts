import * as z from 'zod';

const batchReply = z.object({ results: z.array(z.looseObject({ ok: z.boolean() })) });

export interface Caller {
  /** Null when there is no such thing. */
  get: (path: string) => Promise<unknown>;
  /** Bytes go as they are, and anything else as JSON. Throws unless all of it is accepted. */
  post: (path: string, body?: object) => Promise<unknown>;
}

export function createCaller(gatewayUrl: string, headers: Record<string, string>): Caller {
  async function read(response: Response): Promise<unknown> {
    const reply: unknown = await response.json();
    const refusal = response.ok ? batchReply.safeParse(reply).data?.results.find(({ ok }) => !ok) : reply;
    if (refusal) throw new Error(`${response.url} refused: ${JSON.stringify(refusal)}`);
    return reply;
  }

  return {
    get: (path) =>
      fetch(gatewayUrl + path, { headers }).then((response) =>
        response.status === 404 ? null : read(response),
      ),
    post(path, body = {}) {
      const isBytes = body instanceof Uint8Array;
      return fetch(gatewayUrl + path, {
        method: 'POST',
        headers: { ...headers, 'content-type': isBytes ? 'application/octet-stream' : 'application/json' },
        body: isBytes ? new Uint8Array(body) : JSON.stringify(body),
      }).then(read);
    },
  };
}
