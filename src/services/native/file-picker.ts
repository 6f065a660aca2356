import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { FilePicker, LocalFile } from '../media';

function describeFile(uri: string, name?: string | null): LocalFile {
  const file = new File(uri);
  return { uri, name: name ?? file.name, sizeBytes: file.size };
}

function listPickedFiles({ assets }: ImagePickerResult): LocalFile[] {
  return assets?.map((asset) => describeFile(asset.uri, asset.fileName)) ?? [];
}

// The system's photo picker runs in its own process, so it needs no library permission.
export const filePicker: FilePicker = {
  async pickImages(limit) {
    const options = { allowsMultipleSelection: limit > 1, selectionLimit: limit };
    const result = await launchImageLibraryAsync({ mediaTypes: 'images', ...options });
    // Android's fallback picker ignores selectionLimit.
    return listPickedFiles(result).slice(0, limit);
  },

  async pickSquareImage() {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: true,
      aspect: [1, 1],
    });
    return listPickedFiles(result)[0] ?? null;
  },

  async pickVideo() {
    const options = { shouldDownloadFromNetwork: true };
    const result = await launchImageLibraryAsync({ mediaTypes: 'videos', ...options });
    return listPickedFiles(result)[0] ?? null;
  },

  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? describeFile(asset.uri, asset.name) : null;
  },

  async requestCameraPermission() {
    return (await requestCameraPermissionsAsync()).granted;
  },

  async takePhoto() {
    const result = await launchCameraAsync({ mediaTypes: 'images', quality: 0.9 });
    return listPickedFiles(result)[0] ?? null;
  },
};
