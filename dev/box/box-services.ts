/** The command line of each process that runs on a box, with fakes handed in. */

const GUNICORN = ['-m', 'gunicorn', '-c', 'python:tabuh.gunicorn_config', 'tabuh_dev.wsgi:app'];

function buildWorkerCommand(celeryApp: string, ...options: string[]): string[] {
  return ['-m', 'celery', '-A', celeryApp, 'worker', '--loglevel=info', ...options];
}

/** Arguments for the server's Python interpreter. */
export const BOX_SERVICES = {
  api: GUNICORN,
  worker: buildWorkerCommand(
    'tabuh_dev.wsgi:celery',
    '--queues=default',
    '--pool=threads',
    '--concurrency=4',
  ),
  videoWorker: buildWorkerCommand('tabuh.jobs.video_worker', '--queues=video', '--pool=solo'),
  live: ['-m', 'tabuh_dev.live'],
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
