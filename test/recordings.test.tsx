import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@core/api/types';

import { moveClipEdge } from '@/lib/recordings';

import type { JsonObject } from './fakes/box';
import { createLiveBox } from './support/live';
import { fillField, pressButton, renderApp } from './support/render';

function createBox(role: Schemas['Role'], fields: JsonObject = {}, isConnected = true) {
  const channel = { isConnected, title: 'Surau TV', failure: null };
  const { box } = createLiveBox(role, { channel });
  const recording = {
    id: 'first',
    title: 'Kuliah Maghrib',
    speakerName: '',
    status: 'ready',
    durationSec: 3600,
    sizeBytes: 1000,
    uploadStatus: 'none',
    uploadTitle: '',
    uploadPrivacy: 'unlisted',
    uploadedBytes: 0,
    ...fields,
  };
  box.addCollection('/recordings' as never, [recording]);
  box.addRoute('get', '/recordings/storage', () => ({
    freeBytes: 40e9,
    usedBytes: 1000,
    recordingSecondsLeft: 16 * 3600,
  }));
  box.addRoute('post', '/recordings/{id}/upload', () => recording);
  box.addRoute('post', '/recordings/{id}/clips', () => ({}));
  return box;
}

test('without a channel, the upload leads the Administrator to connect one', async () => {
  const box = createBox('Admin', {}, false);
  box.addRoute('get', '/channel', () => ({ isConnected: false, clientId: '', failure: null }));
  await renderApp(box, '/recordings/first');

  await pressButton(/Upload to YouTube/);
  await pressButton(/^Connect/);

  expect(await screen.findByLabelText(/Client ID/)).toBeOnTheScreen();
});

test('the list shows the room left and an upload’s progress', async () => {
  await renderApp(
    createBox('Live', { uploadStatus: 'uploading', uploadedBytes: 420 }),
    '/recordings',
  );

  expect(await screen.findByText('Room to record: 16 hours')).toBeOnTheScreen();
  expect(await screen.findByText(/Uploading 42%/)).toBeOnTheScreen();
});

test('an upload is unlisted unless the user chooses otherwise', async () => {
  const box = createBox('Live');
  await renderApp(box, '/recordings/first');

  await pressButton('Upload to YouTube');
  await pressButton('Upload');

  await waitFor(() =>
    expect(box.findRequests('post', '/recordings/first/upload')[0]?.body).toEqual({
      title: 'Kuliah Maghrib',
      privacy: 'unlisted',
    }),
  );
});

test('opening the app on site Wi-Fi releases the waiting uploads', async () => {
  const box = createBox('Live');

  await renderApp(box, '/more');

  await waitFor(() =>
    expect(box.findRequests('post', '/recordings/release-uploads')).toHaveLength(1),
  );
});

test('Media can cut a clip but neither upload nor delete', async () => {
  await renderApp(createBox('Media'), '/recordings/first');

  expect(await screen.findByText('Cut a clip')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Upload|Delete/ })).toBeNull();
});

test('the clip is saved with the range from the scrubber', async () => {
  const box = createBox('Media');
  await renderApp(box, '/recordings/first/clip');

  await fireEvent((await screen.findAllByLabelText('Start')).at(-1)!, 'valueChange', 600);
  await fillField('Title', 'Petikan');
  await pressButton('Save the clip');

  await waitFor(() =>
    expect(box.findRequests('post', '/recordings/first/clips')[0]?.body).toMatchObject({
      title: 'Petikan',
      clipStart: 600,
      clipEnd: 660,
    }),
  );
});

test.each([
  ['clipStart', -5, [0, 30]],
  ['clipStart', 95, [95, 100]],
  ['clipStart', 100, [99, 100]],
  ['clipEnd', 500, [10, 100]],
  ['clipEnd', 0, [0, 1]],
] as const)('moving %s to %d keeps the clip inside the recording', (edge, position, expected) => {
  const { clipStart, clipEnd } = moveClipEdge({ clipStart: 10, clipEnd: 30 }, edge, position, 100);

  expect([clipStart, clipEnd]).toEqual(expected);
});
