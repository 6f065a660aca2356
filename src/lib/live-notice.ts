/** Tells the user about each broadcast once, whether the app is open or closed. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApiClient, createHttpClient } from '@core/api/client';

import { getServices } from '@/services';
import { usePreferences } from '@/stores/preferences';

import { findBoxAddress } from './box-discovery';
import { readEnrollment } from './enrollment';
import { translate } from './i18n';

const NOTIFIED_SESSION_KEY = 'live-notified-session';

/** Returns false if the user has already been told about this session. */
export async function claimLiveNotice(sessionId: string): Promise<boolean> {
  if ((await AsyncStorage.getItem(NOTIFIED_SESSION_KEY)) === sessionId) return false;
  await AsyncStorage.setItem(NOTIFIED_SESSION_KEY, sessionId);
  return true;
}

/** The background check. It opens its own connection, because no screen is mounted. */
export async function notifyOfBroadcast(): Promise<void> {
  const enrollment = await readEnrollment();
  if (!enrollment) return;
  const { pinnedConnection, liveNotifications } = getServices();
  const target = await findBoxAddress(enrollment);
  const baseUrl = await pinnedConnection.openTunnel(target, enrollment.fingerprint);
  const httpClient = createHttpClient(baseUrl, enrollment.token);
  const { status, session } = await createApiClient(() => httpClient).get('/live/status');
  if (status !== 'live' || !session || !(await claimLiveNotice(session.id))) return;
  await usePreferences.persist.rehydrate();
  await liveNotifications.show(translate('live.liveNow'), session.title);
}
