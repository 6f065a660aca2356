import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';

import type { LiveNotifications } from '../broadcast';

const TASK_NAME = 'live-check';
const CHANNEL_ID = 'live';
// The shortest interval that Android allows.
const CHECK_INTERVAL_MINUTES = 15;

/** Call it while the bundle loads: the system runs the task without rendering the app. */
export function defineLiveCheckTask(checkForBroadcast: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    checkForBroadcast().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export const liveNotifications: LiveNotifications = {
  async enable(channelName) {
    // Android shows its permission prompt only once a channel exists. iOS ignores channels.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    if (granted) await registerTaskAsync(TASK_NAME, { minimumInterval: CHECK_INTERVAL_MINUTES });
    return granted;
  },
  disable: () => unregisterTaskAsync(TASK_NAME),
  async isEnabled() {
    const { granted } = await Notifications.getPermissionsAsync();
    return granted && isTaskRegisteredAsync(TASK_NAME);
  },
  async show(title, body) {
    const trigger = { channelId: CHANNEL_ID };
    await Notifications.scheduleNotificationAsync({ content: { title, body }, trigger });
  },
};
