import type { Ports } from '@emt/client';
import type { Platform } from '@emt/mobile/src/platform/platform';
import { notificationText } from '@emt/mobile/src/platform/shared/notification-text';
import type { PageLink } from './page-link';

type Notifications = Pick<Ports, 'notify'> & Pick<Platform, 'requestNotifications' | 'onNotificationOpened'>;

/** A browser shows no notification for a frame, so the dev page draws them over the phone. */
export const createPageNotifications = ({ tell, listen }: PageLink): Notifications => ({
  notify({ kind, taskId }, language) {
    tell({ kind: 'notification', taskId, ...notificationText(kind, language) });
    return Promise.resolve();
  },
  requestNotifications: () => Promise.resolve(),
  onNotificationOpened: (open) =>
    listen((message) => {
      if (message.kind === 'open_task') open(message.taskId);
    }),
});
