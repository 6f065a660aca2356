import { Column } from '@/components/ui/Layout';
import { SectionTitle } from '@/components/ui/Section';
import { type Entry, useRemovePhoto } from '@/hooks/useFinance';
import { useTranslation } from '@/hooks/useTranslation';

import { PhotoGrid } from './PhotoGrid';

export function EntryPhotos({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const { mutate: removePhoto } = useRemovePhoto(entry);
  return (
    <Column gap="sm">
      <SectionTitle title={t('finance.fields.photoKeys')} />
      <PhotoGrid
        photoKeys={entry.photoKeys}
        pendingKeys={entry.pendingPhotoKeys}
        onRemove={(photoKey) => removePhoto(photoKey)}
      />
    </Column>
  );
}
