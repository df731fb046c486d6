import * as Notifications from 'expo-notifications';
import {
  notify,
  onNotificationOpened,
  requestNotifications,
  showNotificationsWhileOpen,
} from './notifications';

jest.mock('expo-notifications', () => jest.requireActual('../../../test/expo-notifications'));

const tapOn = (taskId) => ({ notification: { request: { content: { data: { taskId } } } } });
const firstCall = (mock) => mock.mock.invocationCallOrder[0];

test('a channel in the person’s language exists before the permission is asked for', async () => {
  await requestNotifications('ar');
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('tasks', {
    name: 'المهام',
    importance: 6,
  });
  expect(firstCall(Notifications.setNotificationChannelAsync)).toBeLessThan(
    firstCall(Notifications.requestPermissionsAsync),
  );
});

test('a notification shows nothing of its task, not even the id', async () => {
  await notify(
    { id: 'n1', kind: 'task_returned', taskId: 'Al Noor Hospital/41', at: '2027-01-08T08:00:00Z' },
    'en',
  );
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'n1',
    content: {
      title: 'A task was returned to you',
      body: 'Open it to see what needs correcting.',
      sound: true,
      data: { taskId: 'Al Noor Hospital/41' },
    },
    trigger: { channelId: 'tasks' },
  });
});

test('a notification shows while the app is open', async () => {
  showNotificationsWhileOpen();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('the tap that launched the app opens its task and is then forgotten', () => {
  const open = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn('T-1'));
  onNotificationOpened(open);
  expect(open.mock.calls).toEqual([['T-1']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('a later tap opens its task until the screen unsubscribes', () => {
  const open = jest.fn();
  const unsubscribe = onNotificationOpened(open);
  const { lastCall, results } = Notifications.addNotificationResponseReceivedListener.mock;
  lastCall[0](tapOn('T-2'));
  expect(open.mock.calls).toEqual([['T-2']]);
  unsubscribe();
  expect(results[0].value.remove).toHaveBeenCalledTimes(1);
});
