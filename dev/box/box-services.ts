/** The command line of each process that runs on a box, with fakes handed in. */

const SERVE = ['-m', 'tabuh_dev.serve'];

/** Arguments for the server's Python interpreter. */
export const BOX_SERVICES = {
  /** Forks the next four, as on a real box. A test starts only those that it needs. */
  server: SERVE,
  api: [...SERVE, 'api'],
  worker: [...SERVE, 'worker'],
  videoWorker: [...SERVE, 'video-worker'],
  live: [...SERVE, 'live'],
  kiosk: ['-m', 'tabuh.kiosk'],
} satisfies Record<string, string[]>;

export type ServiceName = keyof typeof BOX_SERVICES;

// The headless window includes browser chrome, so the screen size is set as well.
export const HEADLESS_KIOSK_FLAGS = [
  '--headless',
  '--mute-audio',
  '--screen-info={1920x1080}',
  '--window-size=1920,1080',
  '--allow-loopback-in-peer-connection',
];
