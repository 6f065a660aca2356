import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { PendingFileStore, Uploader } from '../media';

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
    const keepAwakeTag = randomUUID();
    await activateKeepAwakeAsync(keepAwakeTag);
    try {
      return await task.uploadAsync();
    } finally {
      task.release();
      void deactivateKeepAwake(keepAwakeTag);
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

  async remove(id) {
    const file = new File(getPendingDirectory(), id);
    if (file.exists) file.delete();
  },

  async removeAll() {
    const directory = getPendingDirectory();
    if (directory.exists) directory.delete();
  },
};
