import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/hooks/useConnection';
import { useFilePicker } from '@/hooks/useFilePicker';
import {
  useImportPrayerFile,
  usePreviewPrayerFile,
  useSharePrayerTemplate,
} from '@/hooks/usePrayerImports';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { describeError } from '@/lib/i18n';
import { navigateBack } from '@/lib/navigation';
import { showToast } from '@/stores/toasts';

import { FilePreview } from './FilePreview';

// Android reports a CSV received in a messaging app under several of these types.
const MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/octet-stream',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export function ImportFileScreen() {
  const { t } = useTranslation();
  const currentYear = Number(useToday().slice(0, 4));
  const [year, setYear] = useState(currentYear);
  const isOnline = useIsOnline();
  const { pickDocument } = useFilePicker();
  const preview = usePreviewPrayerFile();
  const importFile = useImportPrayerFile();
  const shareTemplate = useSharePrayerTemplate();
  const file = preview.variables?.file;
  const years = [...new Set([currentYear, currentYear + 1, year])].sort();

  async function pickFile(): Promise<void> {
    const pickedFile = await pickDocument(MIME_TYPES);
    if (pickedFile) preview.mutate({ file: pickedFile, year });
  }

  function changeYear(newYear: number): void {
    setYear(newYear);
    if (file) preview.mutate({ file, year: newYear });
  }

  function finishImport(): void {
    showToast({ message: t('prayer.file.saved', { year }), tone: 'success' });
    navigateBack();
  }

  const footer =
    file && preview.data?.isValid ? (
      <OnlineButton
        icon="checkmark"
        label={t('prayer.file.save')}
        isLoading={importFile.isPending}
        onPress={() => importFile.mutate({ file, year }, { onSuccess: finishImport })}
      />
    ) : (
      <OnlineButton
        icon="folder-open"
        label={t(file ? 'prayer.file.pickAnother' : 'prayer.file.pick')}
        isDisabled={preview.isPending}
        onPress={pickFile}
      />
    );

  return (
    <Screen variant="form" title={t('prayer.file.title')} footer={footer}>
      <Field label={t('prayer.fields.year')}>
        <ChoiceChips
          variant="segmented"
          label={t('prayer.fields.year')}
          choices={years.map((value) => ({ value, label: String(value) }))}
          value={year}
          onChange={changeYear}
        />
      </Field>
      {file && (
        <Section>
          <ListRow
            icon="document-text"
            title={file.name}
            isDisabled={!isOnline}
            onPress={pickFile}
          />
        </Section>
      )}
      {preview.isPending && <ListSkeleton />}
      {preview.isError && <Banner tone="danger" message={describeError(preview.error)} />}
      {preview.data && <FilePreview preview={preview.data} onChangeYear={changeYear} />}
      {!preview.data?.isValid && !preview.isPending && (
        <Section hint={t('prayer.file.formatHint')}>
          <ListRow
            icon="share-social"
            title={t('prayer.file.shareTemplate')}
            subtitle={t('prayer.file.templateHint', { year })}
            isDisabled={!isOnline || shareTemplate.isPending}
            onPress={() => shareTemplate.mutate(year)}
          />
        </Section>
      )}
    </Screen>
  );
}
