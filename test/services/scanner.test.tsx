import { act, render } from '@testing-library/react-native';
import { type CameraDevice, useCameraDevice, VisionCamera } from 'react-native-vision-camera';
import { type Barcode, useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { scanner } from '@/services/native/scanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  useCameraDevice: jest.fn(),
  VisionCamera: { requestCameraPermission: jest.fn() },
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));
jest.useFakeTimers();

const BACK_CAMERA = { id: 'back' } as CameraDevice;
const handlers = { onScan: jest.fn(), onUnavailable: jest.fn() };

beforeEach(jest.clearAllMocks);

test.each([
  ['authorized', false, true],
  ['not-determined', true, true],
  ['denied', false, false],
])(
  'with the status %s and the answer %s, scanning is allowed: %s',
  async (status, answer, expected) => {
    Object.assign(VisionCamera, { cameraPermissionStatus: status });
    jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(answer);

    expect(await scanner.requestPermission()).toBe(expected);
  },
);

test('only a frame with a readable code is reported', async () => {
  jest.mocked(useCameraDevice).mockReturnValue(BACK_CAMERA);
  await render(<scanner.View {...handlers} />);
  const [{ onBarcodeScanned }] = jest.mocked(useBarcodeScannerOutput).mock.lastCall!;

  for (const barcodes of [[], [{ rawValue: undefined }], [{ rawValue: 'tabuh://join' }]]) {
    onBarcodeScanned(barcodes as Barcode[]);
  }

  expect(handlers.onScan.mock.calls).toEqual([['tabuh://join']]);
});

test('a phone without a camera is reported as unavailable', async () => {
  jest.mocked(useCameraDevice).mockReturnValue(undefined);
  await render(<scanner.View {...handlers} />);

  await act(() => jest.runOnlyPendingTimersAsync());

  expect(handlers.onUnavailable).toHaveBeenCalledTimes(1);
});

test('a camera that is listed late is not reported as unavailable', async () => {
  jest.mocked(useCameraDevice).mockReturnValue(undefined);
  const { rerender } = await render(<scanner.View {...handlers} />);

  jest.mocked(useCameraDevice).mockReturnValue(BACK_CAMERA);
  await rerender(<scanner.View {...handlers} />);
  await act(() => jest.runOnlyPendingTimersAsync());

  expect(handlers.onUnavailable).not.toHaveBeenCalled();
});
