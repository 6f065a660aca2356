import { useLayoutEffect } from 'react';

import { requestCapture, setCapturable, setPreviewTitle } from '../api/kiosk-bridge';

/** Names what is on screen, and sends watching phones a frame delayMs after contentKey changes. */
export function usePreviewCapture(title: string, contentKey: string, delayMs = 0): void {
  useLayoutEffect(() => {
    setPreviewTitle(title);
    setCapturable(true);
    const timer = setTimeout(requestCapture, delayMs);
    return () => {
      clearTimeout(timer);
      setCapturable(false);
    };
  }, [title, contentKey, delayMs]);
}
