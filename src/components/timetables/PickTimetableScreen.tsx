import { getSiteDate } from '@core/time/site-time';
import { formatDate } from '@core/time/format';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useConnection';
import { useFilePicker } from '@/hooks/useFilePicker';
import { useSession } from '@/hooks/useSession';
import { useUnsavedImports, useUploadTimetable } from '@/hooks/useTimetableImport';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/lib/activities';
import { describeError } from '@/lib/i18n';
import type { LocalFile } from '@/services/media';

import { ProgressCard } from './ProgressCard';
import { openImport } from './routes';
import { ScanIllustration } from './ScanIllustration';
import { StepIndicator } from './StepIndicator';

function UnsavedImports() {
  const { t, language } = useTranslation();
  const { timeZone } = useSession().box;
  const items = useUnsavedImports().data?.items ?? [];
  if (items.length === 0) return null;
  return (
    <Section title={t('timetable.pick.unsaved')}>
      {items.map(({ id, fileName, openedAt }) => (
        <ListRow
          key={id}
          icon="time"
          tone="accent"
          title={t('timetable.pick.resume')}
          subtitle={joinDetails(
            formatDate(getSiteDate(openedAt, timeZone), 'dayMonth', language),
            fileName,
          )}
          onPress={() => openImport(id)}
        />
      ))}
    </Section>
  );
}

export function PickTimetableScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const picker = useFilePicker();
  const upload = useUploadTimetable();

  function uploadPickedFile(file: LocalFile | null | undefined): void {
    if (file) upload.mutate(file, { onSuccess: ({ id }) => openImport(id) });
  }

  const sources = [
    { name: 'gallery', icon: 'images', pickFile: async () => (await picker.pickImages())[0] },
    { name: 'camera', icon: 'camera', pickFile: picker.takePhoto },
    {
      name: 'pdf',
      icon: 'document-text',
      pickFile: () => picker.pickDocument(['application/pdf', 'image/*']),
    },
  ] as const;

  return (
    <Screen title={t('timetable.title')}>
      <StepIndicator step="pick" />
      {upload.isPending ? (
        <ProgressCard
          title={t('timetable.pick.uploading')}
          message={t('timetable.pick.uploadingHint')}
          fraction={upload.fraction}
        >
          <Button variant="secondary" label={t('common.cancel')} onPress={upload.cancelUpload} />
        </ProgressCard>
      ) : (
        <>
          {upload.error ? (
            <Banner
              tone="danger"
              title={t('timetable.pick.failed')}
              message={describeError(upload.error)}
            />
          ) : (
            <Card>
              <Column gap="md" align="center">
                <ScanIllustration />
                <Text color="textSecondary" isCentered>
                  {t('timetable.pick.introduction')}
                </Text>
              </Column>
            </Card>
          )}
          <Section>
            {sources.map(({ name, icon, pickFile }) => (
              <ListRow
                key={name}
                icon={icon}
                tone={isOnline ? 'solid' : 'neutral'}
                title={t(`timetable.pick.${name}`)}
                subtitle={t(`timetable.pick.${name}Hint`)}
                isDisabled={!isOnline}
                onPress={async () => uploadPickedFile(await pickFile())}
              />
            ))}
          </Section>
          <UnsavedImports />
        </>
      )}
    </Screen>
  );
}
