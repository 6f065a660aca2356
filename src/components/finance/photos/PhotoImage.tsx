import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { usePhotoUploads } from '@/stores/finance-photos';

/** Fills its parent with the phone's own file until the upload is done, then with the box's. */
export function PhotoImage({ photoKey, isFullSize }: { photoKey: string; isFullSize?: boolean }) {
  const upload = usePhotoUploads((uploads) => uploads[photoKey]);
  const shared = {
    contentFit: isFullSize ? 'contain' : 'cover',
    style: styles.image,
  } as const;
  if (upload?.status === 'uploading') {
    return (
      upload.file && <Image source={{ uri: upload.file.uri }} cachePolicy="memory" {...shared} />
    );
  }
  return (
    <MediaImage
      isPrivate
      mediaKey={photoKey}
      isFullSize={isFullSize}
      isZoomable={isFullSize}
      {...shared}
    />
  );
}

const styles = StyleSheet.create({
  image: { ...StyleSheet.absoluteFill, backgroundColor: 'transparent' },
});
