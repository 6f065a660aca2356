import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from '@/services/native/NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@/components/ui/Sheet', () => ({
  Sheet: ({ children }: PropsWithChildren) => children,
}));

const createProps = (mode: 'date' | 'time' = 'date', value = '2027-03-28') => ({
  mode,
  value,
  title: 'Start',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
});
const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const getDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];

afterEach(() => {
  jest.restoreAllMocks();
  jest.mocked(DateTimePickerAndroid.open).mockClear();
});

test.each([
  ['date', '2028-02-29'],
  ['time', '00:05'],
  ['time', '23:59'],
] as const)('the unchanged %s %s is confirmed as it was', async (mode, value) => {
  const props = createProps(mode, value);
  await render(<NativeDateTimePicker {...props} />);

  getDialog().onValueChange!(CHANGE_EVENT, getDialog().value);

  expect(props.onConfirm).toHaveBeenCalledWith(value);
});

test('a render of the parent leaves the Android dialog as the user set it', async () => {
  const { rerender } = await render(<NativeDateTimePicker {...createProps()} />);
  const latestProps = createProps();

  await rerender(<NativeDateTimePicker {...latestProps} />);
  getDialog().onValueChange!(CHANGE_EVENT, new Date(2027, 3, 2));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(latestProps.onConfirm).toHaveBeenCalledWith('2027-04-02');
});

test('the Android dialog closes with its screen', async () => {
  const { unmount } = await render(<NativeDateTimePicker {...createProps('time', '06:00')} />);

  await unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenLastCalledWith('time');
});

test('on iOS, only Done confirms the selection', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const props = createProps();
  await render(<NativeDateTimePicker {...props} />);

  await act(async () =>
    jest.mocked(DateTimePicker).mock.lastCall![0].onValueChange!(
      CHANGE_EVENT,
      new Date(2027, 3, 2),
    ),
  );
  expect(props.onConfirm).not.toHaveBeenCalled();
  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(props.onConfirm).toHaveBeenCalledWith('2027-04-02');
});
