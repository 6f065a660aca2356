import { useLayoutEffect } from 'react';

import { requestCapture, setCapturable } from '../api/kiosk-bridge';

/** Names what is on screen, and sends watching phones a frame as soon as contentKey changes. */
export function usePreviewCapture(title: string, contentKey: string): void {
  useLayoutEffect(() => {
    document.title = title;
    setCapturable(true);
    requestCapture();
    return () => setCapturable(false);
  }, [title, contentKey]);
}
