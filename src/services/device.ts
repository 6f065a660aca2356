import type { ComponentType } from 'react';

import type { Direction } from '@core/text/direction';

/** The keychain on iOS and the keystore on Android. */
export interface SecureStorage {
  read: (key: string) => Promise<string | null>;
  write: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

/** One file, which holds the encrypted query cache. */
export interface CacheStorage {
  read: () => Promise<Uint8Array | null>;
  write: (content: Uint8Array) => Promise<void>;
  remove: () => Promise<void>;
}

export interface Biometrics {
  isAvailable: () => Promise<boolean>;
  authenticate: (promptMessage: string, cancelLabel: string) => Promise<boolean>;
}

export interface Network {
  isOnWifi: () => Promise<boolean>;
  /** Returns a function that removes listener. */
  subscribe: (listener: () => void) => () => void;
}

export interface BoxAddress {
  /** host:port */
  address: string;
  /** Binds the connection to Wi-Fi, which may have no internet. False for the relay. */
  isLocal: boolean;
}

export interface PinnedConnection {
  /** Completes a TLS handshake, sends nothing, and returns the leaf certificate's SHA-256. */
  readFingerprint: (target: BoxAddress) => Promise<string>;
  /** Returns a loopback base URL that forwards to target only while fingerprint matches. */
  openTunnel: (target: BoxAddress, fingerprint: string) => Promise<string>;
}

export interface Scanner {
  requestPermission: () => Promise<boolean>;
  View: ComponentType<{ onScan: (text: string) => void; onUnavailable: () => void }>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** 'YYYY-MM-DD' or 'HH:mm', without a time zone. */
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface MessageSharing {
  /** Opens the share sheet. Resolves when the user shares or cancels. */
  shareMessage: (message: string, imageDataUri?: string) => Promise<void>;
}

export interface LayoutDirection {
  /** Restarts the app if its direction differs. */
  apply: (direction: Direction) => Promise<void>;
}

export interface DeviceServices {
  secureStorage: SecureStorage;
  cacheStorage: CacheStorage;
  biometrics: Biometrics;
  network: Network;
  pinnedConnection: PinnedConnection;
  scanner: Scanner;
  /** Open for as long as it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  messageSharing: MessageSharing;
  layoutDirection: LayoutDirection;
}
