import { type PropsWithChildren, useState } from 'react';
import {
  ActivityIndicator,
  Linking,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { showErrorToast } from '@/hooks/useApi';
import { switchCamera } from '@/hooks/useCapture';
import { useColors } from '@/hooks/useColors';
import { FontScaleOverride } from '@/hooks/useFontScale';
import type { Studio } from '@/hooks/useStudio';
import { useTranslation } from '@/hooks/useTranslation';
import { getServices } from '@/services';
import { useLiveSetup } from '@/stores/live-setup';

import { CameraSheet } from './SourceSheets';

interface PlaceholderProps extends PropsWithChildren {
  icon: IconName;
  message: string;
}

function Placeholder({ icon, message, children }: PlaceholderProps) {
  return (
    <Column grows gap="sm" align="center" style={styles.placeholder}>
      {!children && <Icon name={icon} color="textSecondary" size={36} />}
      <Text variant="subhead" isCentered>
        {message}
      </Text>
      {children}
    </Column>
  );
}

function Picture({ studio }: { studio: Studio }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isMirrored = useLiveSetup((setup) => setup.facingMode === 'user');
  const { View: StreamView } = getServices().webRtc;
  const { capture, session } = studio;

  if (!studio.hasCamera) {
    if (studio.programStream) return <StreamView stream={studio.programStream} />;
    if (!session) return <Placeholder icon="videocam" message={t('live.preview.ipCamera')} />;
    const message = t(studio.isLocal ? 'live.preview.waiting' : 'live.preview.awayFromSite');
    return <Placeholder icon="videocam" message={message} />;
  }
  if (capture.status === 'open') {
    return <StreamView stream={capture.stream} isMirrored={isMirrored} />;
  }
  if (capture.status === 'closed') {
    return <ActivityIndicator color={colors.textSecondary} style={StyleSheet.absoluteFill} />;
  }
  const isDenied = capture.status === 'denied';
  return (
    <Placeholder icon="videocam-off" message={t(`live.preview.${capture.status}`)}>
      <Button
        isCompact
        icon={isDenied ? 'settings-outline' : 'refresh'}
        label={t(isDenied ? 'common.openSettings' : 'common.retry')}
        onPress={isDenied ? Linking.openSettings : capture.reopen}
      />
    </Placeholder>
  );
}

function toggleOrientation(): void {
  useLiveSetup.setState(({ orientation }) => ({
    orientation: orientation === 'portrait' ? 'landscape' : 'portrait',
  }));
}

export function CameraPreview({ studio, style }: { studio: Studio; style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isPortrait = useLiveSetup((setup) => setup.orientation === 'portrait');
  const [isChoosing, setIsChoosing] = useState(false);
  const { session, setup, sources } = studio;
  const cameraStream = studio.hasCamera ? studio.capture.stream : undefined;
  const cameraName = setup.cameraId
    ? (sources.find(({ id }) => id === setup.cameraId)?.name ?? t('live.sources.kinds.camera'))
    : t('live.sources.phoneCamera');
  const overlay = { backgroundColor: colors.scrim };

  return (
    <View style={[styles.frame, { backgroundColor: colors.surface }, style]}>
      <Picture studio={studio} />
      {/* Larger controls would cover the picture. */}
      <FontScaleOverride value={1}>
        <Row style={styles.controls}>
          {!session && (
            <Button
              isCompact
              variant="hero"
              icon="chevron-expand"
              label={cameraName}
              onPress={() => setIsChoosing(true)}
              style={[styles.cameraButton, overlay]}
            />
          )}
          <Column grows />
          {cameraStream && !session && (
            <Button
              isIconOnly
              variant="hero"
              icon={isPortrait ? 'phone-landscape-outline' : 'phone-portrait-outline'}
              label={t(isPortrait ? 'live.preview.useLandscape' : 'live.preview.usePortrait')}
              onPress={toggleOrientation}
              style={overlay}
            />
          )}
          {cameraStream && (
            <Button
              isIconOnly
              variant="hero"
              icon="camera-reverse"
              label={t('live.preview.switchCamera')}
              onPress={() => switchCamera(cameraStream).catch(showErrorToast)}
              style={overlay}
            />
          )}
        </Row>
      </FontScaleOverride>
      {isChoosing && <CameraSheet studio={studio} onClose={() => setIsChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.lg, overflow: 'hidden', justifyContent: 'flex-end' },
  placeholder: { justifyContent: 'center', paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  controls: { padding: spacing.sm },
  cameraButton: { flexShrink: 1, paddingHorizontal: spacing.md },
});
