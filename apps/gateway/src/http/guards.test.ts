import { afterAll, expect, test } from 'vitest';
import { startGateway } from '../../../../test/support/gateway';

const gateway = await startGateway();
afterAll(() => gateway.stop());

test.each([
  [{}, true],
  [{ authorization: 'Basic YTpi' }, true],
  [gateway.erp.headers, false],
])("a reply to %j has a page's policy: %s, and is never sniffed", async (given, isPage) => {
  const { headers } = await fetch(`${gateway.url}/health`, { headers: given });
  expect(headers.has('content-security-policy')).toBe(isPage);
  expect(headers.has('strict-transport-security')).toBe(true);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});
