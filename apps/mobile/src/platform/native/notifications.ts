import type { Ports } from '@emt/client';
import type { Language } from '@emt/domain';
import { createTranslator } from '@emt/i18n';
import * as Notifications from 'expo-notifications';
import type { Platform } from '../platform';
import { notificationText } from '../shared/notification-text';

const channelId = 'tasks';

/** Creates Android's channel, or renames it. It does nothing on iOS. */
export async function nameChannel(language: Language): Promise<void> {
  await Notifications.setNotificationChannelAsync(channelId, {
    name: createTranslator(language)('system.notificationChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** By default, one that arrives while the app is open is dropped. */
export function showNotificationsWhileOpen(): void {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
}

export const requestNotifications: Platform['requestNotifications'] = async (language) => {
  // Android 13 shows no prompt until a channel exists.
  await nameChannel(language);
  await Notifications.requestPermissionsAsync();
};

export const notify: Ports['notify'] = async ({ id, kind, taskId }, language) => {
  await nameChannel(language);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { ...notificationText(kind, language), sound: true, data: { taskId } },
    trigger: { channelId },
  });
};

export const onNotificationOpened: Platform['onNotificationOpened'] = (open) => {
  function follow(response: Notifications.NotificationResponse | null): void {
    const taskId = response?.notification.request.content.data?.taskId;
    if (typeof taskId !== 'string') return;
    // Or the same task would open again at the next sign-in.
    Notifications.clearLastNotificationResponse();
    open(taskId);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(follow);
  follow(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
};
