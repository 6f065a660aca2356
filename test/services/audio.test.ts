import { type AudioPlayer, type AudioStatus, createAudioPlayer } from 'expo-audio';

import { nativeAudioServices } from '@/services/native/audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

type StatusListener = (status: Partial<AudioStatus>) => void;

function startSound() {
  const listeners = new Set<StatusListener>();
  const player = {
    isPlaying: false,
    isReleased: false,
    play: () => (player.isPlaying = true),
    pause() {
      if (player.isReleased) throw new Error('The shared object was already released.');
      player.isPlaying = false;
    },
    release: () => (player.isReleased = true),
    addListener(_name: string, listener: StatusListener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player as unknown as AudioPlayer);
  const onEnd = jest.fn();
  const stopSound = nativeAudioServices.playSound('chime.mp3', onEnd);
  const emitStatus: StatusListener = (status) => listeners.forEach((listener) => listener(status));
  return { player, onEnd, stopSound, emitStatus };
}

test.each([
  [{ didJustFinish: true }, 1],
  [{ didJustFinish: false, error: 'Source error' }, 1],
  [{ didJustFinish: false, error: null }, 0],
])('the status %j ends the sound %i times', (status, expectedCount) => {
  const { onEnd, emitStatus } = startSound();

  emitStatus(status);

  expect(onEnd).toHaveBeenCalledTimes(expectedCount);
});

test('stopping silences and frees the player, and reports no end', () => {
  const { player, onEnd, stopSound, emitStatus } = startSound();
  expect(player.isPlaying).toBe(true);

  stopSound();
  emitStatus({ didJustFinish: true });

  expect(player).toMatchObject({ isPlaying: false, isReleased: true });
  expect(onEnd).not.toHaveBeenCalled();
});
