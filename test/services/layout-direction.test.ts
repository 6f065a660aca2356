import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { layoutDirection } from '@/services/native/layout-direction';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

beforeEach(async () => {
  await AsyncStorage.clear();
  let isForced = false;
  I18nManager.isRTL = false;
  jest.spyOn(I18nManager, 'forceRTL').mockImplementation((value) => (isForced = value));
  jest
    .mocked(reloadAppAsync)
    .mockReset()
    .mockImplementation(async () => void (I18nManager.isRTL = isForced));
});

test('an unchanged direction does not restart the app', async () => {
  await layoutDirection.apply('ltr');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('each change restarts the app once, in the new direction', async () => {
  for (const direction of ['rtl', 'ltr', 'rtl'] as const) {
    await layoutDirection.apply(direction);
    // The restarted app applies its direction again.
    await layoutDirection.apply(direction);

    expect(I18nManager.isRTL).toBe(direction === 'rtl');
  }
  expect(reloadAppAsync).toHaveBeenCalledTimes(3);
});

test('a restart that did not change the direction is not repeated', async () => {
  jest.mocked(reloadAppAsync).mockImplementation(async () => undefined);

  await layoutDirection.apply('rtl');
  await layoutDirection.apply('rtl');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
