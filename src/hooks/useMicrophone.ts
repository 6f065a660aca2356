import { useEffect, useState } from 'react';

import { translate } from '@/lib/i18n';
import { startMicrophoneMeter } from '@/lib/microphone-meter';
import { getServices } from '@/services';
import type { AudioInput } from '@/services/broadcast';
import { showToast } from '@/stores/toasts';

// About four seconds, which outlasts a speaker's pauses.
const PEAK_SAMPLE_COUNT = 27;

/** Returns the microphone in use while isCapturing, and shows a notice when it changes. */
export function useAudioInput(isCapturing: boolean): AudioInput {
  const [input, setInput] = useState<AudioInput>('builtIn');
  useEffect(() => {
    if (!isCapturing) return undefined;
    let previousInput: AudioInput = 'builtIn';
    return getServices().routeAudioInput((newInput) => {
      if (newInput !== previousInput) {
        const tone = newInput === 'usb' ? 'success' : 'error';
        showToast({ tone, message: translate(`live.sound.switched.${newInput}`) });
      }
      previousInput = newInput;
      setInput(newInput);
    });
  }, [isCapturing]);
  return input;
}

/** Returns the current level and the recent peak, from 0 to 1. peak is null until it is known. */
export function useMicrophoneLevel(stream: MediaStream | undefined) {
  const [levels, setLevels] = useState<number[]>([]);
  useEffect(() => {
    const track = stream?.getAudioTracks()[0];
    if (!track) return undefined;
    const stopMeter = startMicrophoneMeter(getServices().webRtc.createPeer, track, (level) =>
      setLevels((previous) => [...previous, level].slice(-PEAK_SAMPLE_COUNT)),
    );
    return () => {
      stopMeter();
      setLevels([]);
    };
  }, [stream]);
  const peak = Math.max(0, ...levels);
  const isPeakKnown = peak > 0 || levels.length === PEAK_SAMPLE_COUNT;
  return { level: levels.at(-1) ?? 0, peak: isPeakKnown ? peak : null };
}
