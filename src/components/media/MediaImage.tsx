import { skipToken, useQuery } from '@tanstack/react-query';
import { Image, type ImageContentFit, type ImageSource } from 'expo-image';
import { useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useBoxSource } from '@/hooks/useBoxSource';
import { useColors } from '@/hooks/useColors';

const FADE_DURATION_MS = 150;

interface BoxImageProps {
  /** A URL path on the box. */
  path: string;
  /** Keeps the image out of the disk cache. */
  isPrivate?: boolean;
  /** Decodes at full resolution instead of the view's size. */
  isZoomable?: boolean;
  contentFit?: ImageContentFit;
  /** Omit it for a decorative image. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** The tunnel's port changes, so the cache key is the path. Offline, only the cache is read. */
function useImageSource(path: string): ImageSource | null {
  const boxSource = useBoxSource(path);
  const { data: cachePath } = useQuery({
    queryKey: ['image-cache', path],
    queryFn: boxSource ? skipToken : () => Image.getCachePathAsync(path),
    networkMode: 'always',
    gcTime: 0,
    meta: { isPersisted: false },
  });
  return useMemo(() => {
    if (boxSource) return { ...boxSource, cacheKey: path };
    return cachePath ? { uri: `file://${cachePath}` } : null;
  }, [boxSource, cachePath, path]);
}

interface MediaImageProps extends Omit<BoxImageProps, 'path'> {
  mediaKey: string;
  /** Loads the stored image instead of its 640 px thumbnail. */
  isFullSize?: boolean;
}

export function MediaImage({ mediaKey, isFullSize, ...props }: MediaImageProps) {
  return <BoxImage path={`/media/${mediaKey}${isFullSize ? '' : '/thumbnail'}`} {...props} />;
}

export function BoxImage(props: BoxImageProps) {
  const { path, label, contentFit = 'cover' } = props;
  const source = useImageSource(path);
  const [failedSource, setFailedSource] = useState<ImageSource>();
  const backgroundColor = useColors().surfaceMuted;
  return (
    <View style={[styles.frame, { backgroundColor }, props.style]}>
      {source && source !== failedSource ? (
        <Image
          source={source}
          recyclingKey={path}
          allowDownscaling={!props.isZoomable}
          cachePolicy={props.isPrivate ? 'memory' : 'memory-disk'}
          contentFit={contentFit}
          transition={FADE_DURATION_MS}
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          onError={() => setFailedSource(source)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" color="border" size={24} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
