import { getLanguageDirection } from '@core/text/direction';

import { getServices } from '@/services';
import { usePreferences } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';

import { lockIfTimedOut, readAppLock } from './app-lock';
import { restoreCache } from './cache-persistence';
import { readEnrollment } from './enrollment';

/** Loads everything stored on the phone. It makes no network request. */
export async function loadStoredState(): Promise<void> {
  const [enrollment, appLock] = await Promise.all([
    readEnrollment(),
    readAppLock(),
    usePreferences.persist.rehydrate(),
  ]);
  useSessionStore.setState({ enrollment, appLock });
  lockIfTimedOut(Infinity);
  await restoreCache();
  getServices().filePicker.removePickedFiles();
  const direction = getLanguageDirection(usePreferences.getState().language);
  await getServices().layoutDirection.apply(direction);
}
