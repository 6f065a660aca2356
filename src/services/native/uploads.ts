import { Directory, File, Paths, UploadType } from 'expo-file-system';

import type { PendingFileStore, Uploader } from '../media';
import { removeIfExists } from './files';
import { keepScreenAwake } from './keep-awake';

export const uploader: Uploader = {
  async upload({ url, headers, file, fields, onProgress, signal }) {
    const task = new File(file.uri).createUploadTask(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      headers,
      signal,
      // A background session runs in a system process, which outlives the app's loopback tunnel.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / Math.max(totalBytes, 1)),
    });
    // Locking the screen suspends the app, and with it the transfer.
    const releaseScreen = keepScreenAwake();
    try {
      return await task.uploadAsync();
    } finally {
      task.release();
      releaseScreen();
    }
  },
};

// iOS changes the path of the document directory on an app update, so no URI is ever stored.
function getPendingDirectory(): Directory {
  return new Directory(Paths.document, 'pending-uploads');
}

export const pendingFiles: PendingFileStore = {
  async save(id, file) {
    getPendingDirectory().create({ idempotent: true });
    await new File(file.uri).move(new File(getPendingDirectory(), id));
  },

  async find(id) {
    const file = new File(getPendingDirectory(), id);
    return file.exists ? { uri: file.uri, name: id, sizeBytes: file.size } : null;
  },

  remove: async (id) => removeIfExists(new File(getPendingDirectory(), id)),
  removeAll: async () => removeIfExists(getPendingDirectory()),
};
