import { randomUUID } from 'expo-crypto';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useFilePicker } from '@/hooks/useFilePicker';
import { useTranslation } from '@/hooks/useTranslation';
import { ENTRY_LIMITS, type EntryFormApi } from '@/lib/finance/entry-form';
import { uploadPhoto } from '@/lib/finance/photo-uploads';
import type { LocalFile } from '@/services/media';

import { PhotoGrid, photoTileStyle } from './PhotoGrid';

type PhotoFieldProps = Pick<EntryFormApi, 'control'> & { pendingKeys: string[] };

export function PhotoField({ control, pendingKeys }: PhotoFieldProps) {
  const { t } = useTranslation();
  const { pickImages, takePhoto } = useFilePicker();
  const { value: photoKeys, onChange } = useController({ control, name: 'photoKeys' }).field;
  const remainingCount = ENTRY_LIMITS.photoKeys.maxItems - photoKeys.length;

  function addFiles(files: (LocalFile | null)[]): void {
    const newKeys = files.slice(0, remainingCount).flatMap((file) => {
      if (!file) return [];
      const photoKey = randomUUID();
      void uploadPhoto(photoKey, file);
      return photoKey;
    });
    onChange([...photoKeys, ...newKeys]);
  }

  return (
    <Field label={t('finance.photos.label')}>
      <PhotoGrid
        showsRemoveButtons
        photoKeys={photoKeys}
        pendingKeys={pendingKeys}
        onRemove={(removedKey) => onChange(photoKeys.filter((key) => key !== removedKey))}
      >
        {remainingCount > 0 && (
          <>
            <AddTile
              icon="camera"
              label={t('finance.photos.camera')}
              onPress={async () => addFiles([await takePhoto()])}
            />
            <AddTile
              icon="images"
              label={t('finance.photos.gallery')}
              onPress={async () => addFiles(await pickImages(remainingCount))}
            />
          </>
        )}
      </PhotoGrid>
    </Field>
  );
}

function AddTile({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  const fill = { backgroundColor: useColors().primaryContainer };
  return (
    <Touchable aria-label={label} onPress={onPress} style={[photoTileStyle, styles.addTile, fill]}>
      <Icon name={icon} color="primary" size={28} />
      <Text variant="label" color="primary" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  addTile: { alignItems: 'center', gap: spacing.xs },
});
