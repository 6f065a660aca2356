/** The sheets that pick a session's speaker and kitab. */
import { fieldLimits } from '@core/api/generated/limits';

import { useKitabs, useSaveKitab } from '@/hooks/useKitabs';
import { useSaveSpeaker, useSpeakers } from '@/hooks/useSpeakers';
import { useTranslation } from '@/hooks/useTranslation';

import { type PickerProps, SearchPickerSheet } from './SearchPickerSheet';

export function SpeakerPickerSheet(props: PickerProps) {
  const { t } = useTranslation();
  const saveSpeaker = useSaveSpeaker();
  return (
    <SearchPickerSheet
      title={t('kuliah.speakers.choose')}
      noneLabel={t('kuliah.speakers.none')}
      query={useSpeakers()}
      toChoice={({ id, name }) => ({ value: id, label: name })}
      maxLength={fieldLimits.SpeakerCreate.name.maxLength}
      onCreate={(name) => saveSpeaker({ name })}
      {...props}
    />
  );
}

export function KitabPickerSheet(props: PickerProps) {
  const { t } = useTranslation();
  const saveKitab = useSaveKitab();
  return (
    <SearchPickerSheet
      title={t('kuliah.kitabs.choose')}
      noneLabel={t('kuliah.kitabs.none')}
      query={useKitabs()}
      toChoice={({ id, title, author }) => ({ value: id, label: title, description: author })}
      maxLength={fieldLimits.KitabCreate.title.maxLength}
      onCreate={(title) => saveKitab({ title })}
      {...props}
    />
  );
}
