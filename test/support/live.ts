import { act } from '@testing-library/react-native';

import type { Schemas } from '@core/api/types';
import { DAY_MS } from '@core/time/site-time';

import type { LiveOverview, LiveSession } from '@/lib/live';

import { FakeBox } from '../fakes/box';

export function buildSession(fields: Partial<LiveSession> = {}): LiveSession {
  return {
    id: 'session',
    status: 'live',
    title: 'Kuliah Maghrib',
    speakerName: 'Ustaz Hakim',
    destinations: ['screen', 'record'],
    privacy: 'unlisted',
    cameraId: null,
    extraAudio: 'none',
    audioSourceId: null,
    extraAudioVolume: 1,
    deviceId: 'device',
    userName: 'Rosli',
    startedAt: new Date().toISOString(),
    endsAt: new Date(Date.now() + DAY_MS).toISOString(),
    endedAt: null,
    endReason: null,
    hasSignal: true,
    hasExtraAudio: false,
    sourceFailure: null,
    screenState: 'active',
    platformState: 'off',
    recordState: 'active',
    platformFailure: null,
    platformUrl: null,
    ...fields,
  };
}

/** Returns a box with the live routes. Changing overview changes what they answer. */
export function createLiveBox(role: Schemas['Role'], fields: Partial<LiveOverview> = {}) {
  const box = new FakeBox(role);
  const overview: LiveOverview = {
    session: null,
    channel: { isConnected: false, title: null, failure: null },
    recordingSecondsLeft: 12 * 3600,
    ...fields,
  };
  const getStatus = () => ({
    status: overview.session?.status ?? 'idle',
    session: overview.session,
  });
  const changeSession = (changes: Partial<LiveSession>) =>
    (overview.session = buildSession({ ...overview.session, ...changes }));

  const sources = box.addCollection('/live-sources');
  box.addRoute('get', '/live/overview', () => overview);
  box.addRoute('get', '/live/status', getStatus);
  box.addRoute('post', '/live-sessions', ({ body }) => changeSession({ ...body, id: 'session' }));
  box.addRoute('patch', '/live-sessions/{id}', ({ body }) => changeSession(body));
  box.addRoute('post', '/live-sessions/{id}/stop', () => changeSession({ status: 'stopping' }));
  box.addRoute('post', '/live-sessions/{id}/take-over', () =>
    changeSession({ deviceId: 'device' }),
  );
  box.addRoute('post', '/live-sessions/{id}/whip', () => ({ sdp: 'answer' }));
  box.addRoute('get', '/live-sessions/{id}/still', () => ({ image: 'data:image/jpeg;base64,AA' }));

  async function announceSession(changes: Partial<LiveSession>): Promise<void> {
    changeSession(changes);
    await act(() => box.emitEvent('live:status', getStatus()));
  }

  return { box, overview, sources, announceSession };
}
