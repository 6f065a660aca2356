import 'react-native-gesture-handler';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { notifyOfBroadcast } from '@/lib/live-notice';
import { installServices } from '@/services';
import { nativeServices } from '@/services/native';
import { defineLiveCheckTask } from '@/services/native/live-notifications';

defineLiveCheckTask(() => {
  installServices(nativeServices);
  return notifyOfBroadcast();
});

registerRootComponent(() => <AppRoot services={nativeServices} />);
