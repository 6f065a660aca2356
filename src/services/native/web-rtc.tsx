import * as WebRTC from '@livekit/react-native-webrtc';
import { Platform, StyleSheet } from 'react-native';

import type { StreamViewProps, WebRtc } from '../broadcast';

// The library implements the standard interfaces, but declares types of its own.
const toNativeStream = (stream: MediaStream) => stream as unknown as WebRTC.MediaStream;

/** Android's counterpart is in modules/audio-input, because it must run before React Native. */
async function disableIosVoiceProcessing(): Promise<void> {
  WebRTC.audioDeviceModuleEvents.setupListeners();
  WebRTC.AudioDeviceModule.setAutomaticAudioSessionConfiguration({
    recording: { audioCategory: 'playAndRecord', audioMode: 'default' },
    playout: { audioCategory: 'playback', audioMode: 'default' },
    deactivateOnStop: true,
  });
  await WebRTC.AudioDeviceModule.setVoiceProcessingEnabled(false);
}

function StreamView({ stream, isMirrored }: StreamViewProps) {
  return (
    <WebRTC.RTCView
      streamURL={toNativeStream(stream).toURL()}
      mirror={isMirrored}
      objectFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}

export const webRtc: WebRtc = {
  createPeer: () => new WebRTC.RTCPeerConnection() as unknown as RTCPeerConnection,
  getVideoCodecs: () =>
    WebRTC.RTCRtpSender.getCapabilities('video').codecs as unknown as RTCRtpCodec[],
  hasPermission: async (name) => (await WebRTC.permissions.query({ name })) === 'granted',
  requestPermission: async (name) => Boolean(await WebRTC.permissions.request({ name })),
  async openStream(constraints) {
    if (Platform.OS === 'ios') await disableIosVoiceProcessing();
    const stream = await WebRTC.mediaDevices.getUserMedia(constraints as object);
    return stream as unknown as MediaStream;
  },
  closeStream(stream) {
    stream.getTracks().forEach((track) => track.stop());
    toNativeStream(stream).release();
  },
  View: StreamView,
};
