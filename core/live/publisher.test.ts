import { expect, test } from 'vitest';

import { rateQuality, tuneAnswer } from './publisher';

test('the answer gains a bit rate for H.264 and Opus only', () => {
  const answer = [
    'a=rtpmap:102 H264/90000',
    'a=fmtp:102 packetization-mode=1',
    'a=rtpmap:10 rtx/90000',
    'a=fmtp:10 apt=102',
    'a=rtpmap:111 opus/48000/2',
    'a=fmtp:111 minptime=10',
  ].join('\r\n');

  const formatLines = tuneAnswer(answer)
    .split('\r\n')
    .filter((line) => line.startsWith('a=fmtp'));

  expect(formatLines).toEqual([
    'a=fmtp:102 packetization-mode=1;x-google-start-bitrate=1500',
    'a=fmtp:10 apt=102',
    'a=fmtp:111 minptime=10;maxaveragebitrate=96000',
  ]);
});

test.each([
  [{}, 'good'],
  [{ fractionLost: 0.04 }, 'fair'],
  [{ fractionLost: 0.2 }, 'poor'],
  [{ roundTripTime: 0.8 }, 'poor'],
])('receiver report %j rates as %s', (report, expected) => {
  expect(rateQuality(report)).toBe(expected);
});
