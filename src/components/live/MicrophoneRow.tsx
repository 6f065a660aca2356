import * as Linking from 'expo-linking';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ControlRow } from '@/components/ui/ControlRow';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import type { ColorName } from '@/constants/colors';
import { spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useMicrophoneLevel } from '@/hooks/useMicrophone';
import type { Studio } from '@/hooks/useStudio';
import { useTranslation } from '@/hooks/useTranslation';

const SEGMENT_POSITIONS = Array.from({ length: 28 }, (_, index) => (index + 1) / 28);
// On the meter's scale these are -42 dB, -12 dB and -3 dB.
const QUIET_LEVEL = 0.3;
const HIGH_LEVEL = 0.8;
const CLIPPING_LEVEL = 0.95;

function getSegmentColor(position: number): ColorName {
  if (position > CLIPPING_LEVEL) return 'danger';
  return position > HIGH_LEVEL ? 'accent' : 'success';
}

function ratePeak(peak: number | null) {
  if (peak === null) return 'unknown';
  if (peak < QUIET_LEVEL) return 'quiet';
  return peak > CLIPPING_LEVEL ? 'loud' : 'good';
}

export function MicrophoneRow({ studio: { capture, audioInput } }: { studio: Studio }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { level, peak } = useMicrophoneLevel(capture.stream);
  const { isMuted, status } = capture;
  const title = t(`live.sound.inputs.${audioInput}`);

  if (status === 'denied' || status === 'failed') {
    return (
      <ListRow
        icon="mic-off"
        tone="danger"
        title={title}
        subtitle={t(`live.sound.${status}`)}
        onPress={status === 'denied' ? Linking.openSettings : capture.reopen}
      />
    );
  }
  return (
    <Column>
      <ControlRow
        icon={isMuted ? 'mic-off' : 'mic'}
        tone={isMuted ? 'danger' : 'primary'}
        title={title}
        subtitle={t(`live.sound.levels.${isMuted ? 'muted' : ratePeak(peak)}`)}
      >
        <Button
          isCompact
          variant={isMuted ? 'destructive' : 'secondary'}
          label={t(isMuted ? 'live.sound.unmute' : 'live.sound.mute')}
          onPress={capture.toggleMute}
        />
      </ControlRow>
      <Row aria-hidden style={styles.meter}>
        {SEGMENT_POSITIONS.map((position) => (
          <View
            key={position}
            style={[
              styles.segment,
              { backgroundColor: colors[getSegmentColor(position)] },
              (isMuted || position > level) && styles.unlit,
            ]}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 3, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  segment: { flex: 1, height: 16, borderRadius: 3 },
  unlit: { opacity: 0.16 },
});
