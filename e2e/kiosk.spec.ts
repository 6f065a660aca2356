import { createBoxSocket } from '@core/api/socket';
import type { Schemas } from '@core/api/types';

import type { RunningBox } from '../dev/box/box';
import { postAnnouncement } from './support/announcements';
import { expect, test } from './support/fixtures';

test.use({ services: ['kiosk'] });

/** Watches the preview like a phone. The returned function requests a frame and returns the latest. */
function watchPreview(box: RunningBox) {
  const frames: Schemas['PreviewFrame'][] = [];
  const socket = createBoxSocket(box.proxyUrl, box.deviceTokens.Committee!, false);
  socket.on('preview:frame', (frame) => frames.push(frame));
  return () => {
    socket.emit('preview:watch', true);
    return frames.at(-1);
  };
}

test('the kiosk sends a 16:9 frame of the current slide', async ({ box, adminApi }) => {
  await postAnnouncement(adminApi, { title: 'Air terputus', urgent: true });

  await expect
    .poll(watchPreview(box), { timeout: 60_000 })
    .toMatchObject({ title: 'Air terputus', width: 960, height: 540 });
});
