import type { AudioServices, SoundSource } from '@/services/audio';

/** An audio element cannot send headers, so a file on the box is downloaded first. */
async function resolveUrl(source: SoundSource): Promise<string> {
  if (typeof source === 'string') return source;
  const response = await fetch(source.uri, { headers: source.headers });
  return URL.createObjectURL(await response.blob());
}

export const previewAudioServices: AudioServices = {
  playSound(source, onEnd) {
    const player = Object.assign(new Audio(), { autoplay: true, onended: onEnd, onerror: onEnd });
    resolveUrl(source).then((url) => (player.src = url), onEnd);
    return () => {
      player.autoplay = false;
      player.pause();
    };
  },
};
