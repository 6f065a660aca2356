import { render } from '@testing-library/react-native';

import { NativeVideoPlayer } from '@/services/native/players';

const mockPlayer = {
  currentTime: 0,
  seekBy: (seconds: number) => (mockPlayer.currentTime += seconds),
};

jest.mock('expo-video', () => ({ useVideoPlayer: () => mockPlayer, VideoView: () => null }));
jest.mock('react-native-webview', () => ({}));

const SOURCE = { uri: 'http://127.0.0.1:1/media/a', headers: {} };

test('the player seeks to an absolute position', async () => {
  mockPlayer.currentTime = 90;

  await render(<NativeVideoPlayer source={SOURCE} seekSec={30} />);

  expect(mockPlayer.currentTime).toBe(30);
});

test('a render with the same position does not interrupt playback', async () => {
  const { rerender } = await render(<NativeVideoPlayer source={SOURCE} seekSec={30} />);
  mockPlayer.currentTime = 45;

  await rerender(<NativeVideoPlayer source={SOURCE} seekSec={30} />);

  expect(mockPlayer.currentTime).toBe(45);
});
