import { execFileSync } from 'node:child_process';

import type { LaunchOptions } from '@playwright/test';

const DISABLED_FEATURES = [
  // These send multicast.
  'MediaRouter',
  'WebRtcHideLocalIpsWithMdns',
  // These load the address bar's own pages for every window, which costs about 2 s of CPU.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
];

export function getLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  const executable = process.env.TABUH_CHROMIUM_EXECUTABLE ?? 'chromium';
  return {
    executablePath: execFileSync('which', [executable], { encoding: 'utf8' }).trim(),
    args: [
      '--disable-quic',
      '--autoplay-policy=no-user-gesture-required',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--allow-loopback-in-peer-connection',
      `--disable-features=${DISABLED_FEATURES}`,
      ...extraArguments,
    ],
  };
}
