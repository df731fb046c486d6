import type { App } from './app';

export const bodyLimitBytes = 4 * 1024 * 1024;
const maxDepth = 32;

const deeperThan = (value: unknown, depth: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some((inner) => deeperThan(inner, depth - 1)));

/** Whatever the Content-Type says: ERPNext sends none, and curl calls everything a form. */
export function parseBodiesAsJson(app: App): void {
  const parse = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (request, body: string, done) => {
    if (body === '') {
      done(null);
      return;
    }
    void parse(request, body, (error, value: unknown) => {
      if (error) done(Object.assign(new Error('The body is not valid JSON.'), { statusCode: 422 }));
      else if (!deeperThan(value, maxDepth)) done(null, value);
      else
        done(Object.assign(new Error(`JSON may nest at most ${maxDepth} levels deep.`), { statusCode: 413 }));
    });
  });
}
