import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@core/api/types';
import { isolateLeftToRight } from '@core/text/direction';

import { Banner } from '@/components/ui/Banner';
import { radius } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/lib/activities';

const CODEC_NAMES: Record<string, string> = { h264: 'H.264', hevc: 'H.265' };

export function SourceTestResult({ result }: { result: Schemas['LiveSourceTestResult'] }) {
  const { t } = useTranslation();
  const { videoCodec, width, height, image } = result;
  const details = [
    videoCodec && (CODEC_NAMES[videoCodec] ?? videoCodec),
    videoCodec && isolateLeftToRight(`${width}×${height}`),
    t(result.hasAudio ? 'live.sources.withSound' : 'live.sources.withoutSound'),
  ];
  return (
    <>
      <Banner
        tone="success"
        title={t('live.sources.testPassed')}
        message={joinDetails(...details)}
      />
      {image && (
        <Image
          source={{ uri: image }}
          accessibilityLabel={t('live.sources.testPicture')}
          style={styles.picture}
        />
      )}
      {result.needsTranscoding && <Banner tone="primary" message={t('live.sources.transcoded')} />}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 16 / 9, borderRadius: radius.md },
});
