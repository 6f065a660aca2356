import axios, { isAxiosError } from 'axios';
import { createElement } from 'react';
import { View } from 'react-native';

import type { LocalFile, MediaServices, UploadRequest } from '@/services/media';

export function buildLocalFile(name = 'photo.jpg', sizeBytes = 1_000_000): LocalFile {
  return { uri: `file:///cache/${name}`, name, sizeBytes };
}

/** Posts to the fake box's route, whose request body is the fields and the file. */
async function uploadToFakeBox({ url, file, fields }: UploadRequest) {
  const { pathname, searchParams } = new URL(url);
  try {
    const params = Object.fromEntries(searchParams);
    const { status, data } = await axios.post(pathname, { ...fields, file }, { params });
    return { status, body: JSON.stringify(data) };
  } catch (error) {
    if (!isAxiosError(error) || !error.response) throw error;
    return { status: error.response.status, body: JSON.stringify(error.response.data) };
  }
}

/** An implementation of upload that reports half of the file as sent and ends only on abort. */
export function stallUpload({ onProgress, signal }: UploadRequest): Promise<never> {
  onProgress?.(0.5);
  return new Promise((_resolve, reject) =>
    signal?.addEventListener('abort', () => reject(new Error('The upload was aborted.'))),
  );
}

export function createFakeMediaServices() {
  const pendingFiles = new Map<string, LocalFile>();
  return {
    filePicker: {
      pickImages: jest.fn(async (_limit: number) => [buildLocalFile()]),
      pickSquareImage: jest.fn(async (): Promise<LocalFile | null> => buildLocalFile()),
      pickVideo: jest.fn(async (): Promise<LocalFile | null> => buildLocalFile('video.mp4')),
      pickDocument: jest.fn(async (_mimeTypes: string[]): Promise<LocalFile | null> =>
        buildLocalFile('document.pdf'),
      ),
      requestCameraPermission: jest.fn(async (): Promise<boolean> => true),
      takePhoto: jest.fn(async (): Promise<LocalFile | null> => buildLocalFile()),
      removePickedFiles: jest.fn(),
    },
    uploader: { upload: jest.fn(uploadToFakeBox) },
    pendingFiles: {
      save: async (id: string, file: LocalFile) => void pendingFiles.set(id, file),
      find: async (id: string) => pendingFiles.get(id) ?? null,
      remove: async (id: string) => void pendingFiles.delete(id),
      removeAll: async () => pendingFiles.clear(),
    },
    VideoPlayer: (props) => createElement(View, { testID: 'video-player', ...props }),
    WebFrame: (props) => createElement(View, { testID: 'web-frame', ...props }),
  } satisfies MediaServices;
}
