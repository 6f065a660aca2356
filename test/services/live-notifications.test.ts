import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { defineLiveCheckTask, liveNotifications } from '@/services/native/live-notifications';

const mockSystem = { tasks: new Set(), hasChannel: false, isGranted: false, userAllows: true };

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name: string) => mockSystem.tasks.add(name),
  unregisterTaskAsync: async (name: string) => mockSystem.tasks.delete(name),
}));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: async (name: string) => mockSystem.tasks.has(name),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationChannelAsync: async () => (mockSystem.hasChannel = true),
  getPermissionsAsync: async () => ({ granted: mockSystem.isGranted }),
  // Android prompts only once a channel exists.
  async requestPermissionsAsync() {
    mockSystem.isGranted = mockSystem.hasChannel && mockSystem.userAllows;
    return { granted: mockSystem.isGranted };
  },
}));

beforeEach(() => {
  Object.assign(mockSystem, {
    tasks: new Set(),
    hasChannel: false,
    isGranted: false,
    userAllows: true,
  });
});

test('a granted permission starts the background check', async () => {
  expect(await liveNotifications.enable('Live')).toBe(true);

  expect(await liveNotifications.isEnabled()).toBe(true);
});

test('a refused permission starts no background check', async () => {
  mockSystem.userAllows = false;

  expect(await liveNotifications.enable('Live')).toBe(false);

  expect(mockSystem.tasks.size).toBe(0);
});

test('a permission withdrawn in Settings turns the setting off', async () => {
  await liveNotifications.enable('Live');

  mockSystem.isGranted = false;

  expect(await liveNotifications.isEnabled()).toBe(false);
});

test('disabling stops the background check', async () => {
  await liveNotifications.enable('Live');

  await liveNotifications.disable();

  expect(await liveNotifications.isEnabled()).toBe(false);
});

test.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('The box is unreachable.'))],
] as const)('the task reports %s to the system', async (expected, checkForBroadcast) => {
  defineLiveCheckTask(checkForBroadcast);

  const [taskName, runTask] = jest.mocked(defineTask).mock.lastCall!;

  expect(
    await runTask({ data: null, error: null, executionInfo: { eventId: 'event', taskName } }),
  ).toBe(BackgroundTaskResult[expected]);
});
