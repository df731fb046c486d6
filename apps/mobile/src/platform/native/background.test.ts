import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { syncInBackground } from './background';

jest.mock('@react-native-community/netinfo', () => ({ refresh: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
}));

const client = { start: jest.fn(), drain: jest.fn(async () => ({ ok: true })) };
const wake = () => defineTask.mock.lastCall[1]();
beforeEach(() => syncInBackground(client));

test('the task is defined at once, and asked for every 15 minutes', () => {
  expect(registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0], { minimumInterval: 15 });
});

test('a wake with no screen starts the engine and drains it', async () => {
  expect(await wake()).toBe('success');
  expect(client.start.mock.invocationCallOrder[0]).toBeLessThan(client.drain.mock.invocationCallOrder[0]);
});

test('a wake that cannot reach the gateway reports failure', async () => {
  client.drain.mockResolvedValueOnce({ ok: false, reason: 'unreachable' });
  expect(await wake()).toBe('failed');
});

test('a wake before the first unlock sends nothing and reports failure', async () => {
  client.start.mockRejectedValueOnce(new Error('locked'));
  expect(await wake()).toBe('failed');
  expect(client.drain).not.toHaveBeenCalled();
});
