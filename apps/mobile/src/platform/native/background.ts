import type { Client } from '@emt/client';
import NetInfo from '@react-native-community/netinfo';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const taskName = 'sync';
/** The least that Android allows. The default is half a day. */
const intervalMinutes = 15;

/** Must be called while the entry file loads: the system drops a task that it wakes the app for and cannot find. */
export function syncInBackground(client: Pick<Client, 'start' | 'drain'>): void {
  defineTask(taskName, async () => {
    try {
      // The phone may have left Wi-Fi since the app last ran, and videos may be waiting for it.
      await NetInfo.refresh();
      await client.start();
      return (await client.drain()).ok ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
  void registerTaskAsync(taskName, { minimumInterval: intervalMinutes });
}
