import { randomInt } from 'node:crypto';
import { limits } from '@emt/domain';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startGateway, type TestGateway } from '../../../../../test/support/gateway';
import { erpLimits } from '../limits';
import { examples } from './examples';

const kinds = {
  employees: examples.Employee,
  clients: examples.Client,
  elevators: examples.Elevator,
  'checklist-templates': examples.ChecklistTemplate,
  tasks: examples.Task,
};
type Kind = keyof typeof kinds;
const names = Object.keys(kinds) as Kind[];

let gateway: TestGateway;
beforeAll(async () => {
  gateway = await startGateway();
  for (const kind of names) await gateway.erp.save(kind, kinds[kind]);
});
afterAll(() => gateway.stop());

const odd = fc.oneof(
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.constantFrom<unknown>(
    false,
    '',
    ' ',
    '\0',
    'a\uD800',
    '\u200F',
    'NULL',
    '{"a",b}\\',
    '__proto__',
    'constructor',
  ),
  fc.constantFrom<unknown>(
    -1,
    -0,
    '-0',
    2 ** 31,
    1e308,
    5e-324,
    '9'.repeat(400),
    '+1234',
    '+4930123456789012345',
  ),
  fc.constantFrom(
    '0000-01-01T00:00:00Z',
    '2999-12-31T23:59:59-23:59',
    '1900-01-01 00:00+99',
    '2027-03-01T24:00Z',
  ),
  fc.constantFrom(
    '<p>&#0;&#xD800;</p>',
    '<ol type="i" start="99999"><li>a</li></ol>',
    '<ol type="a" start="x"><li></li>',
  ),
);

const item = {
  ...examples.ChecklistTemplate.items[0],
  ...{ section: null, unit: 'mm', min: 0, max: 9, okMin: 1, okMax: 8, options: ['a'], optionLabels: null },
};
const extras = { whatsappNumber: null, language: null, password: null, reportedAt: null, cancelled: null };

/** A sound record with one field spoiled, so that the rest carries it as far as the database. */
const spoiled = (record: object) =>
  fc
    .tuple(
      fc.constantFrom(...Object.keys(record)),
      fc.oneof(
        odd,
        odd,
        odd.map((value) => [value]),
        odd.map((en) => ({ en })),
      ),
    )
    .map(([field, value]) => ({ ...record, [field]: value }));

it.each(names)(
  'answers for every record of %s, whatever it holds, and takes an accepted one again',
  async (kind) => {
    const record = fc.nat().chain((id) => {
      const sound = { ...extras, ...kinds[kind], id, employeeCode: id, qrCode: id };
      const items = fc
        .constantFrom('bool', 'decimal', 'choice')
        .chain((each) => spoiled({ ...item, kind: each }));
      return fc.oneof(
        odd,
        spoiled(sound),
        spoiled(sound),
        items.map((each) => ({ ...sound, items: [each] })),
      );
    });
    await fc.assert(
      fc.asyncProperty(fc.array(record, { minLength: 1, maxLength: 150, size: 'max' }), async (records) => {
        const verdicts = await gateway.erp.verdicts(kind, records);
        expect(verdicts).toHaveLength(records.length);
        await gateway.erp.save(
          kind,
          records.filter((_, place) => verdicts[place] === 'ok'),
        );
      }),
      { seed: 41, numRuns: 20 },
    );
  },
);

it('gives tangled employees the same verdicts in any order, and never stores a cycle', async () => {
  const few = fc.nat(5);
  const push = fc.array(fc.tuple(few, few, fc.option(few)), { maxLength: 6 });
  let companies = 0;
  async function accepted(pushes: (number | null)[][][], order: <Each>(list: Each[]) => Each[]) {
    const company = ++companies;
    const verdicts = [];
    for (const people of pushes) {
      const records = people
        .map((numbers) => numbers.map((number) => (number === null ? null : `${company}/${number}`)))
        .map(([id, employeeCode, supervisorId]) => ({
          ...examples.Employee,
          id,
          employeeCode,
          supervisorId,
        }));
      verdicts.push(...order(await gateway.erp.verdicts('employees', order(records))));
    }
    return verdicts.map((verdict) => verdict === 'ok');
  }
  await fc.assert(
    fc.asyncProperty(fc.array(push, { minLength: 3, maxLength: 3 }), async (pushes) => {
      expect(await accepted(pushes, (list) => list.toReversed())).toEqual(
        await accepted(pushes, (list) => list),
      );
    }),
    { seed: 41, numRuns: 40 },
  );
  const aboveThemselves = await gateway.query(`
    with recursive above (id, boss) as (
      select id, supervisor_id from employees
      union select above.id, supervisor_id from above join employees on employees.id = above.boss)
    select id from above where id = boss`);
  expect(aboveThemselves).toEqual([]);
});

it('stores the longest ids and codes in the widest characters, which no index can compress', async () => {
  const widest = (length: number) =>
    String.fromCodePoint(...Array.from({ length }, () => randomInt(0x20000, 0x2a000)));
  const elevator = { ...examples.Elevator, id: widest(limits.idChars) };
  const person = { ...examples.Employee, id: widest(limits.idChars), employeeCode: widest(limits.idChars) };
  const task = {
    ...examples.Task,
    id: widest(limits.idChars),
    elevatorIds: [elevator.id],
    assigneeId: person.id,
  };
  await gateway.erp.save('elevators', { ...elevator, qrCode: widest(erpLimits.qrCodeChars) });
  await gateway.erp.save('elevators', { ...elevator, qrCode: widest(erpLimits.qrCodeChars) });
  await gateway.erp.save('employees', person);
  await gateway.erp.save('tasks', task);
  expect((await gateway.erp.task(task.id)).elevatorIds).toEqual([elevator.id]);
});
