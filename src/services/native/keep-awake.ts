import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on until every caller has called its returned function. */
export function keepScreenAwake(): () => void {
  const tag = randomUUID();
  // Both calls reject on Android while the app has no activity, and so no screen to keep on.
  activateKeepAwakeAsync(tag).catch(console.warn);
  return () => void deactivateKeepAwake(tag).catch(console.warn);
}
