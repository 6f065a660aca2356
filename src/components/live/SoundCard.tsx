import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { fieldLimits } from '@core/api/generated/limits';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useUpdateBroadcast } from '@/hooks/useLive';
import type { Studio } from '@/hooks/useStudio';
import { useTranslation } from '@/hooks/useTranslation';
import { useLiveSetup } from '@/stores/live-setup';

import { MicrophoneRow } from './MicrophoneRow';
import { ExtraAudioSheet } from './SourceSheets';

const VOLUME_STEP = 0.05;

function VolumeSlider({ studio: { session, setup } }: { studio: Studio }) {
  const { t } = useTranslation();
  const { mutate: updateBroadcast } = useUpdateBroadcast();
  const [draggedVolume, setDraggedVolume] = useState<number>();
  const volume = draggedVolume ?? setup.extraAudioVolume;

  function saveVolume(value: number): void {
    const extraAudioVolume = Number(value.toFixed(2));
    const onSettled = () => setDraggedVolume(undefined);
    useLiveSetup.setState({ extraAudioVolume });
    if (session) updateBroadcast({ id: session.id, extraAudioVolume }, { onSettled });
    else onSettled();
  }

  return (
    <Row style={styles.volume}>
      <Icon name="volume-medium" color="textSecondary" />
      <Slider
        label={t('live.fields.extraAudioVolume')}
        value={volume}
        step={VOLUME_STEP}
        maximumValue={fieldLimits.LiveSessionCreate.extraAudioVolume.maximum}
        onValueChange={setDraggedVolume}
        onSlidingComplete={saveVolume}
      />
      <Text color="textSecondary" isCentered style={styles.percentage}>
        {`${Math.round(volume * 100)}%`}
      </Text>
    </Row>
  );
}

export function SoundCard({ studio }: { studio: Studio }) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { session, setup, sources, isSending } = studio;
  const hasExtraAudio = setup.extraAudio !== 'none';
  const showsExtraAudio = hasExtraAudio || !session;
  const source = sources.find(({ id }) => id === setup.audioSourceId);
  if (!isSending && !showsExtraAudio) return null;

  return (
    <>
      <Section>
        {isSending && <MicrophoneRow studio={studio} />}
        {showsExtraAudio && (
          <Column>
            <ListRow
              icon="radio"
              title={t('live.fields.extraAudio')}
              value={source?.name ?? t(`live.sound.extra.${setup.extraAudio}`)}
              onPress={session ? undefined : () => setIsChoosing(true)}
            />
            {hasExtraAudio && <VolumeSlider studio={studio} />}
          </Column>
        )}
      </Section>
      {isChoosing && <ExtraAudioSheet studio={studio} onClose={() => setIsChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  volume: { paddingHorizontal: spacing.lg, marginTop: -spacing.sm },
  percentage: { minWidth: 52, fontVariant: ['tabular-nums'] },
});
