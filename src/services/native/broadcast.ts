import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import { AudioInput } from '../../../modules/audio-input';
import type { BroadcastServices } from '../broadcast';
import { keepScreenAwake } from './keep-awake';
import { liveNotifications } from './live-notifications';
import { shareBroadcastLink } from './sharing';
import { webRtc } from './web-rtc';

export const nativeBroadcastServices: BroadcastServices = {
  webRtc,
  liveNotifications,
  shareBroadcastLink,
  routeAudioInput(listener) {
    const subscription = AudioInput.addListener('onInputChange', ({ isUsb }) =>
      listener(isUsb ? 'usb' : 'builtIn'),
    );
    void AudioInput.startRouting();
    return () => {
      subscription.remove();
      void AudioInput.stopRouting();
    };
  },
  lockOrientation: (orientation) =>
    lockAsync(orientation === 'portrait' ? OrientationLock.PORTRAIT_UP : OrientationLock.LANDSCAPE),
  keepScreenAwake,
};
