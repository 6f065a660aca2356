/** The browser preview's entry point: the phone app with fake device services. */
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';

import { PhoneFrame } from './preview/PhoneFrame';
import { previewServices } from './preview/services';

registerRootComponent(() => (
  <PhoneFrame>
    <AppRoot services={previewServices} />
  </PhoneFrame>
));
