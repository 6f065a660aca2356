import { ExpoRoot } from 'expo-router';

import { installServices, type Services } from './services';

const routes = require.context('./app');

export function AppRoot({ services }: { services: Services }) {
  installServices(services);
  return <ExpoRoot context={routes} />;
}
