import { router } from 'expo-router';
import { useState } from 'react';

import { RecordListScreen } from '@/components/records/RecordListScreen';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { type PrayerImport, usePrayerImports } from '@/hooks/usePrayerImports';
import { usePrayerSchedule } from '@/hooks/usePrayerSchedule';
import { useTranslation } from '@/hooks/useTranslation';

import { AutoUpdateSection } from './AutoUpdateSection';
import { ImportNotesSheet } from './ImportNotesSheet';
import { ImportRow } from './ImportRow';

export function ImportHistoryScreen() {
  const { t } = useTranslation();
  const query = usePrayerImports();
  const schedule = usePrayerSchedule().data;
  const [notesItem, setNotesItem] = useState<PrayerImport>();
  const imports = query.data?.filter(({ zone }) => zone === schedule?.settings.zone) ?? [];

  function renderRow(item: PrayerImport) {
    const activeImports = imports.filter(({ year, undone }) => year === item.year && !undone);
    return (
      <ImportRow
        item={item}
        isInForce={activeImports[0] === item}
        isOnlySource={activeImports.length === 1 && !schedule?.isInternational}
        onShowNotes={() => setNotesItem(item)}
      />
    );
  }

  const header = (
    <>
      {schedule && !schedule.isInternational && (
        <AutoUpdateSection isEnabled={schedule.settings.autoUpdate} />
      )}
      <OnlineButton
        variant="secondary"
        icon="cloud-upload-outline"
        label={t('prayer.file.title')}
        onPress={() => router.push('/prayer/import')}
      />
    </>
  );
  return (
    <>
      <RecordListScreen
        title={t('prayer.imports.title')}
        permission="managePrayer"
        query={query}
        header={header}
        sections={[{ title: t('prayer.imports.history'), items: imports }]}
        renderRow={renderRow}
        empty={{
          icon: 'document-text',
          title: t('prayer.imports.emptyTitle'),
          message: t(
            schedule?.isInternational
              ? 'prayer.imports.emptyAbroad'
              : 'prayer.expiry.updateOrImport',
          ),
        }}
      />
      {notesItem && <ImportNotesSheet item={notesItem} onClose={() => setNotesItem(undefined)} />}
    </>
  );
}
