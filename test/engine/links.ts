import { gunzipSync } from 'node:zlib';
import { refuse, type Entry, type Reason } from '@emt/domain';

/** A request as it left a phone. */
export interface Sent {
  url: URL;
  headers: Record<string, string>;
  body: Uint8Array<ArrayBuffer> | undefined;
  atMs: number;
}

/** What lies between a phone and the gateway. `forward` hands the request on, and gives the gateway's reply. */
export type Link = (sent: Sent, forward: (changed?: Sent) => Promise<Response>) => Promise<Response>;

export function entriesIn({ url, headers, body }: Sent): Entry[] {
  if (url.pathname !== '/outbox') return [];
  return JSON.parse((headers['Content-Encoding'] ? gunzipSync(body!) : Buffer.from(body!)).toString())
    .entries;
}

export const working: Link = (_sent, forward) => forward();
export const offline: Link = () => Promise.reject(new TypeError('Network request failed'));
export const hanging: Link = () => new Promise(() => undefined);
export const losingReplies: Link = (sent, forward) => forward().then(() => offline(sent, forward));
/** The headers come, and the body never does. */
export const stalling: Link = async () => new Response(new ReadableStream());

export const htmlPage =
  (status: number): Link =>
  async () =>
    new Response('<html><body>Welcome to the hotel Wi-Fi</body></html>', {
      status,
      headers: { 'content-type': 'text/html' },
    });

export const refusing =
  (cause: Reason): Link =>
  async () => {
    const { status, code, message, reason } = refuse(cause);
    return Response.json({ code, message, reason }, { status });
  };

export const proxyLimit =
  (limitBytes: number): Link =>
  (sent, forward) =>
    ((sent.body?.length ?? 0) > limitBytes ? htmlPage(413) : working)(sent, forward);

export const where =
  (matches: (sent: Sent) => boolean, link: Link): Link =>
  (sent, forward) =>
    (matches(sent) ? link : working)(sent, forward);

export const on = (path: string, link: Link) => where(({ url }) => url.pathname === path, link);

export function once(link: Link) {
  let uses = 0;
  return where(() => uses++ === 0, link);
}
