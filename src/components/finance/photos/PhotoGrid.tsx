import { router } from 'expo-router';
import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/media/ProgressBar';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useTranslation } from '@/hooks/useTranslation';
import { usePhotoUploads } from '@/stores/finance-photos';

import { MissingPhotoSheet } from './MissingPhotoSheet';
import { PhotoImage } from './PhotoImage';

interface PhotoGridProps extends PropsWithChildren {
  photoKeys: string[];
  /** The keys that the box has no file for. */
  pendingKeys: string[];
  onRemove: (photoKey: string) => void;
  /** Without this, only a photo that has not arrived can be removed. */
  showsRemoveButtons?: boolean;
}

/** Thumbnails with their upload state. children follow the last one. */
export function PhotoGrid({
  photoKeys,
  pendingKeys,
  onRemove,
  showsRemoveButtons,
  children,
}: PhotoGridProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const uploads = usePhotoUploads();
  const [selectedKey, setSelectedKey] = useState<string>();
  const isMissing = (key: string) =>
    uploads[key] ? uploads[key].status === 'failed' : pendingKeys.includes(key);

  function openPhoto(key: string): void {
    if (isMissing(key)) return setSelectedKey(key);
    const keys = photoKeys.filter((candidate) => !isMissing(candidate));
    router.push({
      pathname: '/finance-photos',
      params: { keys: keys.join(','), index: keys.indexOf(key) },
    });
  }

  return (
    <View style={styles.grid}>
      {photoKeys.map((key, index) => {
        const upload = uploads[key];
        const label = t('finance.photos.numbered', { number: index + 1 });
        const problem = t(upload ? 'finance.photos.failed' : 'finance.photos.missing');
        return (
          <View key={key} style={[photoTileStyle, { backgroundColor: colors.surfaceMuted }]}>
            <Touchable
              aria-label={isMissing(key) ? `${label}: ${problem}` : label}
              onPress={() => openPhoto(key)}
              style={styles.fill}
            >
              {isMissing(key) ? (
                <Column
                  gap="xs"
                  align="center"
                  style={[styles.fill, styles.problem, { backgroundColor: colors.dangerContainer }]}
                >
                  <Icon name="refresh-circle" color="danger" size={28} />
                  <Text variant="caption" color="danger" isCentered>
                    {problem}
                  </Text>
                </Column>
              ) : (
                <PhotoImage photoKey={key} />
              )}
            </Touchable>
            {upload?.status === 'uploading' && (
              <View style={[styles.progress, { backgroundColor: colors.surface }]}>
                <ProgressBar fraction={upload.fraction} label={t('finance.photos.uploading')} />
              </View>
            )}
            {showsRemoveButtons && !isMissing(key) && (
              <Touchable
                aria-label={`${t('finance.photos.remove')}: ${label}`}
                onPress={() => onRemove(key)}
                style={styles.remove}
              >
                <View style={[styles.removeMark, { backgroundColor: colors.screenBackground }]}>
                  <Icon name="close" color="white" size={18} />
                </View>
              </Touchable>
            )}
          </View>
        );
      })}
      {children}
      {selectedKey && (
        <MissingPhotoSheet
          photoKey={selectedKey}
          onRemove={() => onRemove(selectedKey)}
          onClose={() => setSelectedKey(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { width: '31.4%', aspectRatio: 1, borderRadius: radius.md, overflow: 'hidden' },
  fill: { flex: 1 },
  problem: { justifyContent: 'center', padding: spacing.xs },
  progress: { position: 'absolute', start: 0, end: 0, bottom: 0, padding: spacing.sm },
  remove: { position: 'absolute', top: 0, end: 0, alignItems: 'center' },
  removeMark: { padding: 5, borderRadius: radius.full },
});

export const photoTileStyle = styles.tile;
