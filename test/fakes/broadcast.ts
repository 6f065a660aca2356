import { createElement } from 'react';
import { View } from 'react-native';

import type { AudioInput, BroadcastServices } from '@/services/broadcast';

function createTrack() {
  return { enabled: true, applyConstraints: jest.fn(async () => undefined) };
}

/** A peer connection that negotiates, and whose other side always answers. */
function createPeer(): RTCPeerConnection {
  let bytesReceived = 0;
  const sender = { getParameters: () => ({}), setParameters: async () => undefined };
  const peer = {
    addTransceiver: () => ({ sender, setCodecPreferences: () => undefined }),
    addEventListener: () => undefined,
    createOffer: async () => ({ sdp: 'offer' }),
    createAnswer: async () => ({ sdp: 'answer' }),
    setLocalDescription: async () => undefined,
    setRemoteDescription: async () => undefined,
    getStats: async () => [{ type: 'transport', bytesReceived: ++bytesReceived }],
    close: () => undefined,
  };
  return peer as unknown as RTCPeerConnection;
}

export function createFakeBroadcastServices() {
  const tracks = { audio: createTrack(), video: createTrack() };
  const stream = { getAudioTracks: () => [tracks.audio], getVideoTracks: () => [tracks.video] };
  const inputListeners = new Set<(input: AudioInput) => void>();
  let areNotificationsEnabled = false;
  const services = {
    webRtc: {
      createPeer,
      getVideoCodecs: () => [],
      hasPermission: jest.fn(async (): Promise<boolean> => true),
      requestPermission: jest.fn(async (): Promise<boolean> => true),
      openStream: jest.fn(async () => stream as unknown as MediaStream),
      closeStream: jest.fn(),
      View: () => createElement(View, { testID: 'stream' }),
    },
    routeAudioInput(listener) {
      inputListeners.add(listener);
      return () => void inputListeners.delete(listener);
    },
    lockOrientation: jest.fn(async () => undefined),
    keepScreenAwake: jest.fn(() => () => undefined),
    shareBroadcastLink: jest.fn(async () => undefined),
    liveNotifications: {
      enable: jest.fn(async () => (areNotificationsEnabled = true) as boolean),
      disable: async () => void (areNotificationsEnabled = false),
      isEnabled: async () => areNotificationsEnabled,
      show: jest.fn(async () => undefined),
    },
  } satisfies BroadcastServices;
  return {
    ...services,
    capturedTracks: tracks,
    /** Call it inside act(). */
    changeAudioInput: (input: AudioInput) => inputListeners.forEach((listener) => listener(input)),
  };
}
