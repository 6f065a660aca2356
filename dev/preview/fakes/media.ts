import type { LocalFile, MediaServices, UploadRequest } from '@/services/media';

import { PreviewVideoPlayer, PreviewWebFrame } from './players';

const PENDING_FILE_CACHE_NAME = 'pending-uploads';

function describeBlob(blob: Blob, name: string): LocalFile {
  return { uri: URL.createObjectURL(blob), name, sizeBytes: blob.size };
}

function chooseFiles(accept: string, limit = 1): Promise<LocalFile[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept, multiple: limit > 1 });
    input.oncancel = () => resolve([]);
    input.onchange = () => {
      const files = Array.from(input.files ?? []).slice(0, limit);
      resolve(files.map((file) => describeBlob(file, file.name)));
    };
    input.click();
  });
}

async function chooseFile(accept: string): Promise<LocalFile | null> {
  return (await chooseFiles(accept))[0] ?? null;
}

async function uploadFile({ url, headers, file, fields = {}, onProgress, signal }: UploadRequest) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', await (await fetch(file.uri)).blob(), file.name);
  signal?.throwIfAborted();
  return new Promise<{ status: number; body: string }>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error(`The upload to ${url} failed.`));
    signal?.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

export const previewMediaServices: MediaServices = {
  filePicker: {
    pickImages: (limit) => chooseFiles('image/*', limit),
    pickSquareImage: () => chooseFile('image/*'),
    pickVideo: () => chooseFile('video/*'),
    pickDocument: (mimeTypes) => chooseFile(mimeTypes.join()),
    requestCameraPermission: async () => true,
    takePhoto: () => chooseFile('image/*'),
    // The browser reads a chosen file in place, so there is no copy to remove.
    removePickedFiles: () => undefined,
  },
  uploader: { upload: uploadFile },
  pendingFiles: {
    async save(id, file) {
      const content = await (await fetch(file.uri)).blob();
      await (await caches.open(PENDING_FILE_CACHE_NAME)).put(`/${id}`, new Response(content));
    },
    async find(id) {
      const response = await (await caches.open(PENDING_FILE_CACHE_NAME)).match(`/${id}`);
      return response ? describeBlob(await response.blob(), id) : null;
    },
    async remove(id) {
      await (await caches.open(PENDING_FILE_CACHE_NAME)).delete(`/${id}`);
    },
    async removeAll() {
      await caches.delete(PENDING_FILE_CACHE_NAME);
    },
  },
  VideoPlayer: PreviewVideoPlayer,
  WebFrame: PreviewWebFrame,
};
