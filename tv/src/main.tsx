import './styles/base.css';

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createRoot } from 'react-dom/client';

import { App } from './App';
import { startKioskBridge } from './api/kiosk-bridge';
import { persistOptions, queryClient } from './api/query-client';
import { startSynchronization } from './api/synchronization';

startKioskBridge(startSynchronization());

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with id "root".');

createRoot(container).render(
  <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
    <App />
  </PersistQueryClientProvider>,
);
