/**
 * Broadcast services for the browser preview, on the browser's own WebRTC.
 * localStorage: preview.camera = denied, preview.notifications = enabled.
 * A 'preview.audioInput' window event with detail 'usb' or 'builtIn' attaches or detaches USB.
 */
import type { AudioInput, BroadcastServices } from '@/services/broadcast';

import { previewDeviceServices } from './device';
import { FakeStreamView } from './FakeStreamView';

const NOTIFICATIONS_KEY = 'preview.notifications';
// A browser encodes H.264 in software, often on the machine that also runs the box and the TV.
const VIDEO_CONSTRAINTS = { width: 640, height: 360, frameRate: 15 };

const isCaptureAllowed = async () => localStorage.getItem('preview.camera') !== 'denied';

export const previewBroadcastServices: BroadcastServices = {
  webRtc: {
    createPeer: () => new RTCPeerConnection(),
    getVideoCodecs: () => RTCRtpSender.getCapabilities('video')?.codecs ?? [],
    hasPermission: isCaptureAllowed,
    requestPermission: isCaptureAllowed,
    openStream: ({ audio, video }) =>
      navigator.mediaDevices.getUserMedia({ audio, video: video && VIDEO_CONSTRAINTS }),
    closeStream: (stream) => stream.getTracks().forEach((track) => track.stop()),
    View: FakeStreamView,
  },
  routeAudioInput(listener) {
    const handleEvent = (event: Event) => listener((event as CustomEvent<AudioInput>).detail);
    addEventListener('preview.audioInput', handleEvent);
    listener('builtIn');
    return () => removeEventListener('preview.audioInput', handleEvent);
  },
  async lockOrientation(orientation) {
    const maxWidth = orientation === 'landscape' ? '932px' : '';
    document.getElementById('root')?.style.setProperty('max-width', maxWidth);
  },
  keepScreenAwake: () => () => undefined,
  shareBroadcastLink: previewDeviceServices.messageSharing.shareMessage,
  liveNotifications: {
    async enable() {
      localStorage.setItem(NOTIFICATIONS_KEY, 'enabled');
      return true;
    },
    disable: async () => localStorage.removeItem(NOTIFICATIONS_KEY),
    isEnabled: async () => localStorage.getItem(NOTIFICATIONS_KEY) === 'enabled',
    show: async (title, body) => console.info(title, body),
  },
};
