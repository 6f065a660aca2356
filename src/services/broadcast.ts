import type { ComponentType } from 'react';

export type CaptureDevice = 'camera' | 'microphone';
export type AudioInput = 'builtIn' | 'usb';
export type Orientation = 'portrait' | 'landscape';

export interface StreamViewProps {
  stream: MediaStream;
  isMirrored?: boolean;
}

/** The standard WebRTC objects, as the platform provides them. */
export interface WebRtc {
  createPeer: () => RTCPeerConnection;
  getVideoCodecs: () => RTCRtpCodec[];
  hasPermission: (device: CaptureDevice) => Promise<boolean>;
  requestPermission: (device: CaptureDevice) => Promise<boolean>;
  openStream: (constraints: MediaStreamConstraints) => Promise<MediaStream>;
  closeStream: (stream: MediaStream) => void;
  /** Fills its parent with the whole picture. */
  View: ComponentType<StreamViewProps>;
}

export interface LiveNotifications {
  /** Asks for permission, then starts the background check. Returns whether it was granted. */
  enable: (channelName: string) => Promise<boolean>;
  disable: () => Promise<void>;
  isEnabled: () => Promise<boolean>;
  show: (title: string, body: string) => Promise<void>;
}

export interface BroadcastServices {
  webRtc: WebRtc;
  /** Prefers a USB microphone until the returned function is called, and reports the input. */
  routeAudioInput: (listener: (input: AudioInput) => void) => () => void;
  lockOrientation: (orientation: Orientation) => Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => () => void;
  /** Like shareMessage, but leaves the picture out for an app that would drop the message. */
  shareBroadcastLink: (message: string, imageDataUri?: string) => Promise<void>;
  liveNotifications: LiveNotifications;
}
