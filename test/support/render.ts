import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { renderRouter } from 'expo-router/testing-library';

import { savePin, updateAppLock } from '@/lib/app-lock';
import { enrollDevice } from '@/lib/enrollment';
import { queryClient } from '@/lib/query-client';
import { installServices } from '@/services';
import { useConfirmation } from '@/stores/confirmation';
import { usePreferences } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';
import { useToasts } from '@/stores/toasts';

import { createFakeAudioServices } from '../fakes/audio';
import { BOX_ADDRESS, type FakeBox } from '../fakes/box';
import { createFakeBroadcastServices } from '../fakes/broadcast';
import { createFakeDeviceServices } from '../fakes/device';
import { createFakeDocumentServices } from '../fakes/documents';
import { createFakeMediaServices } from '../fakes/media';

export const TEST_PIN = '246810';

export function createFakeServices(box: FakeBox) {
  return {
    ...createFakeDeviceServices(box),
    ...createFakeMediaServices(),
    ...createFakeDocumentServices(),
    ...createFakeAudioServices(),
    ...createFakeBroadcastServices(),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

interface RenderOptions {
  /** Pass your own to configure a fake before the app starts. */
  services?: FakeServices;
  /** false starts with whatever services has stored: a fresh install, or a restart. */
  enrolls?: boolean;
}

/** Starts the whole app at path, through the router, as the phone of box's session. */
export async function renderApp(
  box: FakeBox,
  path: string,
  { services = createFakeServices(box), enrolls = true }: RenderOptions = {},
): Promise<FakeServices> {
  installServices(services);
  axios.defaults.adapter = box.adapter;
  if (enrolls) {
    await enrollDevice({ ...box.session, token: 'token' }, BOX_ADDRESS);
    await savePin(TEST_PIN);
    await updateAppLock({ timeoutMinutes: null });
  }
  await renderRouter('./src/app', { initialUrl: path });
  return services;
}

/** Unmounts the app and drops its memory, as when the phone closes it. */
export async function closeApp(): Promise<void> {
  await cleanup();
  queryClient.clear();
  useSessionStore.setState(useSessionStore.getInitialState());
  useToasts.setState({ toasts: [] });
  useConfirmation.setState({ request: null });
}

/** Waits for an enabled button with this name, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

afterEach(async () => {
  await closeApp();
  usePreferences.setState(usePreferences.getInitialState());
  await AsyncStorage.clear();
  // Lets pending timers finish, so that none fires during the next test.
  await jest.advanceTimersByTimeAsync(2_000);
});
