import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { notifyOfBroadcast } from '@/lib/live-notice';
import { useLiveSetup } from '@/stores/live-setup';

import { refuseRequest } from './fakes/box';
import { buildSession, createLiveBox } from './support/live';
import { closeApp, createFakeServices, fillField, pressButton, renderApp } from './support/render';

const WHIP_URL = '/live-sessions/session/whip';
const CONNECTED_CHANNEL = { isConnected: true, title: 'Surau TV', failure: null };

const findChip = (name: string) => screen.findByRole('switch', { name });

beforeEach(() => useLiveSetup.setState(useLiveSetup.getInitialState()));

test('starting uses the title of today’s kuliah and publishes the camera', async () => {
  const { box } = createLiveBox('Live');
  const kuliah = { topic: 'Adab Berjiran', status: 'scheduled', speaker: { name: 'Ustaz Hakim' } };
  box.addCollection('/kuliah-sessions', [kuliah]);
  await renderApp(box, '/live');
  await screen.findByText('Adab Berjiran');

  await pressButton('Start broadcast');

  await waitFor(() => expect(box.findRequests('post', WHIP_URL)).toHaveLength(1));
  expect(box.findRequests('post', '/live-sessions')[0]?.body).toMatchObject({
    title: 'Adab Berjiran',
    speakerName: 'Ustaz Hakim',
    destinations: ['screen', 'record'],
  });
});

test('a stored YouTube choice reads Not connected once the channel is gone', async () => {
  useLiveSetup.setState({ destinations: ['screen', 'platform'] });

  await renderApp(createLiveBox('Live').box, '/live');

  expect(await findChip('YouTube: Not connected')).not.toBeChecked();
});

test('a denied permission leads to Settings', async () => {
  const { box } = createLiveBox('Live');
  const services = createFakeServices(box);
  services.webRtc.requestPermission.mockResolvedValue(false);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp(box, '/live', { services });

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalled();
});

test('mute silences the audio track', async () => {
  const services = await renderApp(createLiveBox('Live').box, '/live');
  await screen.findByTestId('stream');

  await pressButton('Mute');

  expect(services.capturedTracks.audio.enabled).toBe(false);
});

test('unplugging the USB-C microphone shows a notice', async () => {
  const services = await renderApp(createLiveBox('Live').box, '/live');
  await act(() => services.changeAudioInput('usb'));
  await screen.findByText('USB-C microphone');

  await act(() => services.changeAudioInput('builtIn'));

  expect(screen.getByText(/was unplugged/)).toBeOnTheScreen();
});

test('the orientation cannot change once live', async () => {
  const services = await renderApp(createLiveBox('Live').box, '/live');
  await pressButton('Film sideways');

  await pressButton('Start broadcast');

  await screen.findByText('LIVE');
  expect(screen.queryByRole('button', { name: /^Film/ })).toBeNull();
  expect(services.lockOrientation).toHaveBeenLastCalledWith('landscape');
});

test('a second phone opens no camera until it confirms a takeover', async () => {
  const { box } = createLiveBox('Live', { session: buildSession({ deviceId: 'other' }) });
  await renderApp(box, '/live');

  await pressButton('Take over');
  expect(box.findRequests('post', WHIP_URL)).toEqual([]);
  await pressButton('Use this phone');

  await waitFor(() => expect(box.findRequests('post', WHIP_URL)).toHaveLength(1));
});

test('stopping asks first, then sends the request', async () => {
  const { box, overview } = createLiveBox('Live', { session: buildSession() });
  await renderApp(box, '/live');

  await pressButton('Stop');
  await pressButton('Yes, stop');

  await waitFor(() => expect(overview.session?.status).toBe('stopping'));
});

test('a YouTube failure shows on its chip, with the cause', async () => {
  const session = buildSession({ destinations: ['screen', 'platform'] });
  const { box, announceSession } = createLiveBox('Live', { session, channel: CONNECTED_CHANNEL });
  await renderApp(box, '/live');
  await findChip('YouTube: Connecting');

  await announceSession({ platformState: 'failed', platformFailure: 'liveNotEnabled' });

  expect(await findChip('YouTube: Failed')).toBeOnTheScreen();
  expect(screen.getByText(/Live streaming is not enabled/)).toBeOnTheScreen();
});

test('sharing sends the still, the edited text and the link', async () => {
  const session = buildSession({ platformUrl: 'https://youtu.be/abc' });
  const services = await renderApp(createLiveBox('Live', { session }).box, '/live');

  await pressButton('Share');
  await fillField('Message', 'Jom dengar');
  await pressButton('Send');

  expect(services.shareBroadcastLink).toHaveBeenCalledWith(
    'Jom dengar\n\nhttps://youtu.be/abc',
    'data:image/jpeg;base64,AA',
  );
});

test('WhatsApp opens with the edited text and the link', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const session = buildSession({ platformUrl: 'https://youtu.be/abc' });
  await renderApp(createLiveBox('Live', { session }).box, '/live');

  await pressButton('Share');
  await fillField('Message', 'Soal & jawab');
  await pressButton('Send only the link by WhatsApp');

  expect(openUrl).toHaveBeenCalledWith(
    'https://wa.me/?text=Soal%20%26%20jawab%0A%0Ahttps%3A%2F%2Fyoutu.be%2Fabc',
  );
});

test('the extra volume is sent when the slider is released', async () => {
  const session = buildSession({ extraAudio: 'stream', audioSourceId: 'mixer' });
  const { box, overview } = createLiveBox('Live', { session });
  await renderApp(box, '/live');

  await fireEvent(await screen.findByLabelText('Extra sound volume'), 'slidingComplete', 0.6);

  await waitFor(() => expect(overview.session?.extraAudioVolume).toBe(0.6));
});

test('an IP camera broadcast leaves the phone’s camera closed', async () => {
  const { box, sources } = createLiveBox('Live');
  sources.push({ id: 'hall', kind: 'camera', name: 'Dewan', origin: 'rtsp://camera' });
  useLiveSetup.setState({ cameraId: 'hall' });
  const services = await renderApp(box, '/live');

  await pressButton('Start broadcast');

  await screen.findByText('LIVE');
  expect(services.webRtc.openStream).not.toHaveBeenCalled();
});

test('a failed camera test names the cause', async () => {
  const { box } = createLiveBox('Live');
  box.addRoute('post', '/live-sources/test', () =>
    refuseRequest('source_failed', { failure: 'unauthorized' }),
  );
  await renderApp(box, '/live-sources/new');

  await fillField('Stream address', 'rtsp://camera/stream');
  await pressButton('Test the connection');

  expect(await screen.findByText(/refused the user name or password/)).toBeOnTheScreen();
});

test('another role gets a notice when a broadcast goes live', async () => {
  const { box, announceSession } = createLiveBox('Committee');
  await renderApp(box, '/more');
  await screen.findByRole('switch', { name: 'Live notices' });

  await announceSession({ deviceId: 'other' });

  expect(await screen.findByText('Live now: Kuliah Maghrib')).toBeOnTheScreen();
});

test('the background check notifies once for each broadcast', async () => {
  const { box, overview } = createLiveBox('Committee');
  const services = await renderApp(box, '/more');
  await closeApp();
  overview.session = buildSession({ deviceId: 'other' });

  await notifyOfBroadcast();
  await notifyOfBroadcast();

  expect(services.liveNotifications.show.mock.calls).toEqual([['Live now', 'Kuliah Maghrib']]);
});
