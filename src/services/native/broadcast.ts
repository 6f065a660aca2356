import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import { AudioInput } from '../../../modules/audio-input';
import type { BroadcastServices } from '../broadcast';
import { liveNotifications } from './live-notifications';
import { shareBroadcastLink } from './share-broadcast';
import { webRtc } from './web-rtc';

const KEEP_AWAKE_TAG = 'live';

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
  keepScreenAwake() {
    void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    return () => void deactivateKeepAwake(KEEP_AWAKE_TAG);
  },
};
