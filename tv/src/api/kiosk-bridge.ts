/** Asks the kiosk process for preview frames while a phone is watching, and publishes them. */
import type { BoxSocket } from '@core/api/socket';
import type { Schemas } from '@core/api/types';

const CAPTURE_INTERVAL_MS = 5_000;
// A phone repeats its demand every 5 s, so this tolerates one lost message.
const DEMAND_TIMEOUT_MS = 12_000;

declare global {
  interface Window {
    /** A CDP binding. It exists only in the kiosk's browser. */
    requestKioskCapture?: (payload: string) => void;
  }
  interface WindowEventMap {
    kioskframe: CustomEvent<Schemas['PreviewFrame']>;
  }
}

let demandExpiry = 0;

export function requestCapture(): void {
  if (performance.now() < demandExpiry) window.requestKioskCapture?.('');
}

/** The kiosk captures nothing while this is false, as it is when a join code is on screen. */
export function setCapturable(isCapturable: boolean): void {
  document.documentElement.dataset.capturable = String(isCapturable);
}

/** Unlike document.title, the attribute does not make the browser redraw its own window. */
export function setPreviewTitle(title: string): void {
  document.documentElement.dataset.previewTitle = title;
}

export function startKioskBridge(socket: BoxSocket): void {
  setCapturable(false);
  socket.on('preview:demand', ({ isImmediate }) => {
    demandExpiry = performance.now() + DEMAND_TIMEOUT_MS;
    if (isImmediate) requestCapture();
  });
  addEventListener('kioskframe', ({ detail }) => {
    if (socket.connected) socket.emit('preview:publish', detail);
  });
  setInterval(requestCapture, CAPTURE_INTERVAL_MS);
}
