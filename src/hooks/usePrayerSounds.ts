import { useEffect, useState } from 'react';

import { fieldLimits } from '@core/api/generated/limits';
import { BUILT_IN_SOUNDS, isBuiltInSound } from '@core/prayer/sounds';

import { api } from '@/lib/api';
import { uploadMedia } from '@/lib/upload';
import { getServices } from '@/services';
import type { LocalFile } from '@/services/media';

import { createResourceHooks } from './createResourceHooks';
import { useApiMutation } from './useApi';
import { useBoxSource } from './useBoxSource';
import { usePrayerSchedule } from './usePrayerSchedule';

async function uploadSound(file: LocalFile) {
  const { id: mediaKey } = await uploadMedia(file, 'prayerSound');
  const baseName = file.name.replace(/(.)\.\w+$/, '$1');
  const name = baseName.slice(0, fieldLimits.PrayerSoundCreate.name.maxLength);
  return api.post('/prayer-sounds', { body: { name, mediaKey } });
}

export function useUploadPrayerSound() {
  return useApiMutation({ mutationFn: uploadSound, entities: ['PrayerSound'] });
}

export const { useDelete: useDeletePrayerSound } = createResourceHooks('/prayer-sounds', {
  entities: ['PrayerSound'],
  deletedMessage: 'prayer.sounds.deleted',
});

/** Plays one sound at a time on the phone, until it ends or the caller unmounts. */
export function useSoundPreview() {
  const [playingId, setPlayingId] = useState<string>();
  const upload = usePrayerSchedule().data?.sounds.find(({ id }) => id === playingId);
  const uploadSource = useBoxSource(`/media/${upload?.mediaKey}`);
  const source =
    playingId && isBuiltInSound(playingId) ? BUILT_IN_SOUNDS[playingId] : upload && uploadSource;
  useEffect(() => {
    if (source) return getServices().playSound(source, () => setPlayingId(undefined));
  }, [source]);
  return { playingId, setPlayingId };
}
