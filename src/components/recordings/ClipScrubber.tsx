import { StyleSheet, View } from 'react-native';

import { isolateLeftToRight } from '@core/text/direction';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { Recording } from '@/hooks/useRecordings';
import { useTranslation } from '@/hooks/useTranslation';
import { formatDuration } from '@/lib/media-format';
import type { ClipEdge, ClipRange } from '@/lib/recordings';

import { RecordingFrame } from './RecordingFrame';

const FRAME_POSITIONS = [0.1, 0.3, 0.5, 0.7, 0.9];
const EDGES = ['clipStart', 'clipEnd'] as const;
// On an hour's recording a finger moves the slider by tens of seconds, so buttons do the rest.
const STEP_SECONDS = [-10, -1, 1, 10];

const formatStep = (step: number) => isolateLeftToRight(step > 0 ? `+${step}` : `−${-step}`);

interface ClipScrubberProps {
  recording: Recording;
  range: ClipRange;
  onMove: (edge: ClipEdge, positionSec: number) => void;
}

function Filmstrip({ recording, range }: Omit<ClipScrubberProps, 'onMove'>) {
  const colors = useColors();
  const { clipStart, clipEnd } = range;
  return (
    <View aria-hidden style={styles.filmstrip}>
      {FRAME_POSITIONS.map((position) => (
        <RecordingFrame
          key={position}
          recording={recording}
          position={position}
          style={styles.frame}
        />
      ))}
      <View style={[StyleSheet.absoluteFill, styles.selectionRow]}>
        <View style={{ flex: clipStart, backgroundColor: colors.scrim }} />
        <View
          style={[styles.selection, { flex: clipEnd - clipStart, borderColor: colors.heroAccent }]}
        />
        <View style={{ flex: recording.durationSec - clipEnd, backgroundColor: colors.scrim }} />
      </View>
    </View>
  );
}

export function ClipScrubber({ recording, range, onMove }: ClipScrubberProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Filmstrip recording={recording} range={range} />
      <Text variant="label" color="textSecondary" isCentered>
        {t('live.clips.length', { time: formatDuration(range.clipEnd - range.clipStart) })}
      </Text>
      {EDGES.map((edge) => (
        <Column key={edge} role="group" aria-label={t(`live.clips.${edge}`)}>
          <Row gap="md">
            <Column style={styles.position}>
              <Text variant="caption" color="textSecondary">
                {t(`live.clips.${edge}`)}
              </Text>
              <Text variant="numeralSmall">{formatDuration(range[edge])}</Text>
            </Column>
            <Slider
              label={t(`live.clips.${edge}`)}
              value={range[edge]}
              step={1}
              maximumValue={recording.durationSec}
              onValueChange={(positionSec) => onMove(edge, positionSec)}
            />
          </Row>
          <Row>
            {STEP_SECONDS.map((step) => (
              <Button
                key={step}
                isCompact
                variant="secondary"
                label={t('live.clips.step', { seconds: formatStep(step) })}
                onPress={() => onMove(edge, range[edge] + step)}
                style={styles.step}
              />
            ))}
          </Row>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  filmstrip: { flexDirection: 'row', height: 52, borderRadius: radius.sm, overflow: 'hidden' },
  frame: { flex: 1 },
  selectionRow: { flexDirection: 'row' },
  selection: { minWidth: 8, borderWidth: 4, borderRadius: radius.sm },
  position: { minWidth: 72 },
  step: { flex: 1, paddingHorizontal: 0 },
});
