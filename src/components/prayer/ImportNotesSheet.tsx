import { formatDate } from '@core/time/format';

import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import type { PrayerImport } from '@/hooks/usePrayerImports';
import { usePrayerFormat } from '@/hooks/usePrayerSchedule';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/lib/activities';
import { formatDateList } from '@/lib/prayer-text';

import { DerivedTimesHint } from './DerivedTimesHint';

/** What the box corrected, skipped or derived in an import. */
export function ImportNotesSheet({ item, onClose }: { item: PrayerImport; onClose: () => void }) {
  const { t, language } = useTranslation();
  const { getName } = usePrayerFormat();
  const { year, repairs, skippedDates, derivedFields } = item;
  return (
    <Sheet title={t('prayer.imports.year', { year })} onClose={onClose}>
      {skippedDates.length > 0 && (
        <Banner
          title={t('prayer.imports.skippedTitle', { count: skippedDates.length })}
          message={t('prayer.imports.skippedMessage', {
            dates: formatDateList(skippedDates, language),
          })}
        />
      )}
      <DerivedTimesHint fields={derivedFields} />
      {repairs.length > 0 && (
        <Section title={t('prayer.imports.repairs')}>
          {repairs.map(({ date, field, published, corrected }) => (
            <ListRow
              key={date + field}
              title={joinDetails(getName(field), formatDate(date, 'dayMonth', language))}
              subtitle={t('prayer.imports.repair', { published: published || '–', corrected })}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
