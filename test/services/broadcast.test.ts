import { AudioDeviceModule, mediaDevices, permissions } from '@livekit/react-native-webrtc';
import { Platform } from 'react-native';

import { nativeBroadcastServices } from '@/services/native/broadcast';

type InputListener = (event: { isUsb: boolean }) => void;

const mockAudioInput = { isRouting: false, listeners: new Set<InputListener>() };
const mockEmitInput = (isUsb: boolean) =>
  mockAudioInput.listeners.forEach((listener) => listener({ isUsb }));

jest.mock('@/services/native/live-notifications', () => ({}));
jest.mock('@/services/native/sharing', () => ({}));
jest.mock('../../modules/audio-input', () => ({
  AudioInput: {
    addListener(_name: string, listener: InputListener) {
      mockAudioInput.listeners.add(listener);
      return { remove: () => mockAudioInput.listeners.delete(listener) };
    },
    async startRouting() {
      mockAudioInput.isRouting = true;
      mockEmitInput(true);
    },
    stopRouting: async () => (mockAudioInput.isRouting = false),
  },
}));
jest.mock('@livekit/react-native-webrtc', () => ({
  audioDeviceModuleEvents: { setupListeners: jest.fn() },
  AudioDeviceModule: {
    setAutomaticAudioSessionConfiguration: jest.fn(),
    setVoiceProcessingEnabled: jest.fn(),
  },
  mediaDevices: { getUserMedia: jest.fn() },
  permissions: { query: jest.fn() },
}));

// The tests' streams are plain values.
const getUserMedia = mediaDevices.getUserMedia as jest.Mock<Promise<unknown>>;
const { routeAudioInput, webRtc } = nativeBroadcastServices;

afterEach(() => {
  jest.restoreAllMocks();
  mockAudioInput.listeners.clear();
});

test('a USB microphone that is already attached is reported, and so is its removal', () => {
  const inputs: string[] = [];
  routeAudioInput((input) => inputs.push(input));

  mockEmitInput(false);

  expect(inputs).toEqual(['usb', 'builtIn']);
});

test('stopping ends the routing and the reports', () => {
  routeAudioInput(() => undefined)();

  expect(mockAudioInput).toEqual({ isRouting: false, listeners: new Set() });
});

test.each([
  ['granted', true],
  ['prompt', false],
  ['denied', false],
])('the permission state "%s" allows capture: %s', async (state, expected) => {
  jest.mocked(permissions.query).mockResolvedValue(state);

  expect(await webRtc.hasPermission('camera')).toBe(expected);
});

test('on iOS, voice processing is off before the microphone opens', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  let isProcessing = true;
  jest.mocked(AudioDeviceModule.setVoiceProcessingEnabled).mockImplementation(async (isEnabled) => {
    isProcessing = await Promise.resolve(isEnabled);
  });
  getUserMedia.mockImplementation(async () => ({ isProcessing }));

  expect(await webRtc.openStream({ audio: true })).toEqual({ isProcessing: false });
});

test('on Android, the stream opens without the audio device module of iOS', async () => {
  jest
    .mocked(AudioDeviceModule.setVoiceProcessingEnabled)
    .mockRejectedValue(new Error('Only on iOS.'));
  getUserMedia.mockResolvedValue('stream');

  expect(await webRtc.openStream({ audio: true })).toBe('stream');
});

test('closing a stream stops its tracks before it releases the camera', () => {
  const steps: string[] = [];
  const createTrack = (kind: string) => ({ stop: () => steps.push(kind) });
  const stream = {
    getTracks: () => [createTrack('audio'), createTrack('video')],
    release: () => steps.push('release'),
  };

  webRtc.closeStream(stream as unknown as MediaStream);

  expect(steps).toEqual(['audio', 'video', 'release']);
});
