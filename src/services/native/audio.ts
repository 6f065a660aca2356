import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioServices } from '../audio';

export const nativeAudioServices: AudioServices = {
  playSound(source, onEnd) {
    // The user asked to hear it, and phones in a mosque are usually on silent.
    void setAudioModeAsync({ playsInSilentMode: true });
    const player = createAudioPlayer(source);
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.didJustFinish || status.error) onEnd();
    });
    player.play();
    return () => {
      subscription.remove();
      player.pause();
      player.release();
    };
  },
};
