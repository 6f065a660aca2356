import type { ComponentType } from 'react';

export interface LocalFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

/** Each function resolves to null, or to an empty list, if the user cancels. */
export interface FilePicker {
  pickImages: (limit: number) => Promise<LocalFile[]>;
  /** The user crops the picture to a square in the system's editor. */
  pickSquareImage: () => Promise<LocalFile | null>;
  pickVideo: () => Promise<LocalFile | null>;
  pickDocument: (mimeTypes: string[]) => Promise<LocalFile | null>;
  requestCameraPermission: () => Promise<boolean>;
  takePhoto: () => Promise<LocalFile | null>;
  /** Removes the app's copies of the files picked so far, such as photos of receipts. */
  removePickedFiles: () => void;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Sent as the multipart field "file". */
  file: LocalFile;
  fields?: Record<string, string>;
  /** fraction is from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface Uploader {
  /** Resolves for any HTTP status. Rejects if the transfer fails or is aborted. */
  upload: (request: UploadRequest) => Promise<{ status: number; body: string }>;
}

/** Files that must survive a restart. The system may delete a picker's own copy at any time. */
export interface PendingFileStore {
  save: (id: string, file: LocalFile) => Promise<void>;
  find: (id: string) => Promise<LocalFile | null>;
  remove: (id: string) => Promise<void>;
  removeAll: () => Promise<void>;
}

export interface BoxSource {
  uri: string;
  headers: Record<string, string>;
}

export interface VideoPlayerProps {
  source: BoxSource;
  /** The player seeks whenever this changes. */
  seekSec?: number;
}

export interface WebFrameProps {
  uri: string;
  headers?: Record<string, string>;
}

export interface MediaServices {
  filePicker: FilePicker;
  uploader: Uploader;
  pendingFiles: PendingFileStore;
  /** Fills its parent and has its own controls. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
  /** A web page that fills its parent and does not scroll. */
  WebFrame: ComponentType<WebFrameProps>;
}
