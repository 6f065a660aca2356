import type { AudioServices, SoundSource } from '@/services/audio';

export function createFakeAudioServices() {
  const playingSounds = new Set<SoundSource>();
  const playSound: AudioServices['playSound'] = (source) => {
    playingSounds.add(source);
    return () => void playingSounds.delete(source);
  };
  return { playSound, playingSounds };
}
