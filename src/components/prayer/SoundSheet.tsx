import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useConnection';
import { useFilePicker } from '@/hooks/useFilePicker';
import { usePrayerSchedule } from '@/hooks/usePrayerSchedule';
import {
  useDeletePrayerSound,
  useSoundPreview,
  useUploadPrayerSound,
} from '@/hooks/usePrayerSounds';
import { useTranslation } from '@/hooks/useTranslation';

const BUILT_IN_IDS = ['none', 'chime', 'beep', 'soft', 'drum'] as const;

export function useSoundChoices(): { id: string; name: string; isUpload: boolean }[] {
  const { t } = useTranslation();
  const uploads = usePrayerSchedule().data?.sounds ?? [];
  return [
    ...BUILT_IN_IDS.map((id) => ({ id, name: t(`prayer.sounds.names.${id}`), isUpload: false })),
    ...uploads.map(({ id, name }) => ({ id, name, isUpload: true })),
  ];
}

interface SoundSheetProps {
  title: string;
  selectedId: string;
  /** These cannot be deleted. */
  usedIds: string[];
  onSelect: (soundId: string) => void;
  onClose: () => void;
}

export function SoundSheet({ title, selectedId, usedIds, onSelect, onClose }: SoundSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { playingId, setPlayingId } = useSoundPreview();
  const { pickDocument } = useFilePicker();
  const upload = useUploadPrayerSound();
  const deleteSound = useDeletePrayerSound();

  async function pickAndUploadSound(): Promise<void> {
    const file = await pickDocument(['audio/*']);
    if (file) upload.mutate(file, { onSuccess: ({ id }) => onSelect(id) });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Section>
        {useSoundChoices().map(({ id, name, isUpload }) => {
          const [isSelected, isPlaying] = [id === selectedId, id === playingId];
          return (
            <Row key={id} style={styles.row}>
              <Touchable
                role="radio"
                aria-checked={isSelected}
                onPress={() => onSelect(id)}
                style={styles.choice}
              >
                <ListRow
                  title={name}
                  leading={
                    <Icon
                      size={24}
                      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                      color={isSelected ? 'primary' : 'border'}
                    />
                  }
                />
              </Touchable>
              {isUpload && !usedIds.includes(id) && (
                <OnlineButton
                  isIconOnly
                  variant="plainDestructive"
                  icon="trash-outline"
                  label={t('prayer.sounds.delete', { name })}
                  onPress={() => deleteSound({ id })}
                />
              )}
              {id !== 'none' && (
                <Button
                  isIconOnly
                  variant={isPlaying ? 'primary' : 'secondary'}
                  icon={isPlaying ? 'stop' : 'play'}
                  label={t(isPlaying ? 'prayer.sounds.stop' : 'prayer.sounds.play', { name })}
                  isDisabled={isUpload && !isOnline}
                  onPress={() => setPlayingId(isPlaying ? undefined : id)}
                />
              )}
            </Row>
          );
        })}
      </Section>
      <OnlineButton
        variant="secondary"
        icon="cloud-upload-outline"
        label={t('prayer.sounds.upload')}
        isLoading={upload.isPending}
        onPress={pickAndUploadSound}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingEnd: spacing.sm }, choice: { flex: 1 } });
