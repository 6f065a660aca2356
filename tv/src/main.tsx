import './styles/base.css';

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createRoot } from 'react-dom/client';

import { App } from './App';
import { startKioskBridge } from './api/kiosk-bridge';
import { persistOptions, queryClient } from './api/query-client';
import { pollStatus, startSynchronization } from './api/synchronization';
import { getThemeDraft, loadThemePreview } from './preview/ThemePreview';
import { preloadFonts } from './styles/preload-fonts';

const RELOAD_DELAY_MS = 15_000;

// Nothing reads these entries, and the browser would keep one for each request.
performance.setResourceTimingBufferSize(0);

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with id "root".');
// React unmounts the page after an uncaught error, and nobody is at the TV to reload it.
const root = createRoot(container, {
  onUncaughtError(error) {
    console.error(error);
    setTimeout(() => location.reload(), RELOAD_DELAY_MS);
  },
});

if (getThemeDraft()) {
  // The phone's own sketch shows through until the board is drawn.
  document.body.style.background = 'transparent';
  root.render(await loadThemePreview());
} else {
  startKioskBridge(startSynchronization());
  // Sets the box's time before the first paint. This device's own clock may be wrong.
  await pollStatus();
  root.render(
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <App />
    </PersistQueryClientProvider>,
  );
  await preloadFonts();
}
