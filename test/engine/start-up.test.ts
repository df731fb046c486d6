import { expect, test } from 'vitest';
import { must, useWorld } from './world';

const setUp = useWorld();

async function withOneTaskSubmitted() {
  const { team, task, phone } = await setUp();
  await phone.visit(task);
  await team.addTask();
  await must(phone.sync());
  const shown = () => ({
    statuses: phone.client.tasks
      .get()
      .map(({ file }) => file.status)
      .sort(),
    loaded: phone.client.sync.get().loaded,
  });
  return { phone, shown };
}

const everything = { statuses: ['assigned', 'awaiting_approval'], loaded: true };

test('the open tasks can be shown before the submitted ones are read, and do not pass for all there is', async () => {
  const { phone, shown } = await withOneTaskSubmitted();
  const starting = phone.restart();
  const atFirst = new Promise((resolve) => phone.client.opened.subscribe(() => resolve(shown())));
  await starting;
  expect(await atFirst).toEqual({ statuses: ['assigned'], loaded: false });
  expect(shown()).toEqual(everything);
});

test('a start that cannot read the submitted tasks fails as a whole, and can be tried again', async () => {
  const { phone, shown } = await withOneTaskSubmitted();
  const { onStep } = phone;
  phone.kill();
  phone.onStep = () => {
    if (!phone.client.opened.get()) return;
    phone.onStep = onStep;
    throw new Error('disk I/O error');
  };
  await expect(phone.restart()).rejects.toThrow('disk I/O');
  expect([phone.client.opened.get(), shown().statuses]).toEqual([false, []]);

  await phone.client.start();
  expect(shown()).toEqual(everything);
});
