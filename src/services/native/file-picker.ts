import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { FilePicker, LocalFile } from '../media';
import { removeIfExists, resolveNamedFile } from './files';

const getPickedDirectory = () => new Directory(Paths.cache, 'picked-files');

/** A picker's copy has a random name, which an upload would send to the box as the file's name. */
async function storePickedFile(uri: string, originalName?: string | null): Promise<LocalFile> {
  const copy = new File(uri);
  const name = originalName ?? copy.name;
  const directory = new Directory(getPickedDirectory(), randomUUID());
  directory.create({ intermediates: true });
  // The copy may be in another format than the original, and players go by the extension.
  const file = resolveNamedFile(directory, name.replace(/\.\w+$/, '') + copy.extension);
  await copy.move(file);
  return { uri: file.uri, name, sizeBytes: file.size };
}

function storePickedAssets({ assets }: ImagePickerResult): Promise<LocalFile[]> {
  return Promise.all((assets ?? []).map((asset) => storePickedFile(asset.uri, asset.fileName)));
}

// The system's photo picker runs in its own process, so it needs no library permission.
export const filePicker: FilePicker = {
  async pickImages(limit) {
    const options = { allowsMultipleSelection: limit > 1, selectionLimit: limit };
    const result = await launchImageLibraryAsync({ mediaTypes: 'images', ...options });
    // Android's fallback picker ignores selectionLimit.
    return (await storePickedAssets(result)).slice(0, limit);
  },

  async pickSquareImage() {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: true,
      aspect: [1, 1],
    });
    return (await storePickedAssets(result))[0] ?? null;
  },

  async pickVideo() {
    const options = { shouldDownloadFromNetwork: true };
    const result = await launchImageLibraryAsync({ mediaTypes: 'videos', ...options });
    return (await storePickedAssets(result))[0] ?? null;
  },

  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? storePickedFile(asset.uri, asset.name) : null;
  },

  async requestCameraPermission() {
    return (await requestCameraPermissionsAsync()).granted;
  },

  async takePhoto() {
    const result = await launchCameraAsync({ mediaTypes: 'images', quality: 0.9 });
    return (await storePickedAssets(result))[0] ?? null;
  },

  removePickedFiles: () => removeIfExists(getPickedDirectory()),
};
