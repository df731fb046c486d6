import type { Ports } from '@emt/client';
import type { Platform } from '../platform';
import { notificationText } from '../shared/notification-text';

interface Notifications {
  request: Platform['requestNotifications'];
  show: Ports['notify'];
  onOpened: Platform['onNotificationOpened'];
}

/** No phone's browser lets a page show one, so there the person is not asked. */
const permission = (): NotificationPermission =>
  'Notification' in globalThis && !matchMedia('(pointer: coarse)').matches
    ? Notification.permission
    : 'denied';

export function createNotifications(): Notifications {
  const listeners = new Set<(taskId: string) => void>();
  return {
    async request() {
      if (permission() === 'default') await Notification.requestPermission();
    },
    show: ({ id, kind, taskId }, language) =>
      new Promise((resolve) => {
        if (permission() === 'granted') {
          const { title, body } = notificationText(kind, language);
          const shown = new Notification(title, { body, tag: id, lang: language });
          shown.addEventListener('click', () => {
            shown.close();
            window.focus();
            for (const open of listeners) open(taskId);
          });
        }
        resolve();
      }),
    onOpened(open) {
      listeners.add(open);
      return () => listeners.delete(open);
    },
  };
}
