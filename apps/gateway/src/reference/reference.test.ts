import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { startGateway, type TestGateway } from '../../../../test/support/gateway';

interface Operation {
  summary: string;
  security?: object[];
  requestBody?: { content: { 'application/json': { examples: Record<string, { value: object }> } } };
  responses: object;
}

let gateway: TestGateway;
let document: {
  openapi: string;
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, { required: string[] }> };
};
beforeAll(async () => {
  gateway = await startGateway();
  document = (await gateway.nobody.get('/docs/json')).body;
});
afterAll(() => gateway.stop());

it('describes each route, its replies and whether it needs credentials', async () => {
  expect(document.openapi).toBe('3.1.0');
  expect(document.paths['/sync']!.get!.security).toEqual([{ session: [], install: [] }]);
  expect(document.paths['/erp/events']!.get!.security).toEqual([{ erpKey: [] }]);
  for (const [path, operations] of Object.entries(document.paths)) {
    for (const [method, { summary, security, responses }] of Object.entries(operations)) {
      expect(summary, path).toBeTruthy();
      expect(Object.keys(responses), path).toEqual(['200', 'default']);
      if (security) expect((await fetch(gateway.url + path, { method })).status, path).toBe(401);
    }
  }
});

it('is the same from every gateway in a process', async () => {
  const another = await startGateway();
  onTestFinished(another.stop);
  expect((await another.nobody.get('/docs/json')).body).toEqual(document);
});

it('holds exactly the components that it refers to', () => {
  const references = JSON.stringify(document).match(/(?<="\$ref":")[^"]+/g);
  const components = Object.keys(document.components.schemas).map((name) => `#/components/schemas/${name}`);
  expect(new Set(references)).toEqual(new Set(components));
  expect(references!.filter((reference) => reference.endsWith('/TaskFile')).length).toBeGreaterThan(2);
});

it('offers examples that are accepted, and calls required just the fields that are', async () => {
  for (const [kind, name] of [
    ['employees', 'Employee'],
    ['clients', 'Client'],
    ['elevators', 'Elevator'],
    ['checklist-templates', 'ChecklistTemplate'],
    ['tasks', 'Task'],
  ] as const) {
    const { required } = document.components.schemas[`Erp${name}Input`]!;
    const { examples } = document.paths[`/erp/${kind}`]!.post!.requestBody!.content['application/json'];
    const example = examples[name]!.value;
    await gateway.erp.save(kind, example);
    for (const field of Object.keys(example)) {
      expect(await gateway.erp.verdicts(kind, { ...example, [field]: undefined })).toEqual([
        required.includes(field) ? `${field}: Is required` : 'ok',
      ]);
    }
  }
});

it("serves a page that needs no other host and no inline script, under the gateway's own policy", async () => {
  const page = await fetch(`${gateway.url}/docs`);
  const html = await page.text();
  expect(page.headers.get('content-security-policy')).toContain("default-src 'self'");
  expect(html).not.toMatch(/<script(?![^>]* src=)/);
  for (const address of html.match(/(?<=(?:src|href)=")[^"]+/g)!) {
    const url = new URL(address, page.url);
    expect(url.origin).toBe(gateway.url);
    expect((await gateway.nobody.get(url.pathname)).status, address).toBe(200);
  }
});
