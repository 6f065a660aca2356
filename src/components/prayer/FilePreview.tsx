import type { Schemas } from '@core/api/types';
import { isolateLeftToRight } from '@core/text/direction';

import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { Hint, Section } from '@/components/ui/Section';
import { usePrayerFormat } from '@/hooks/usePrayerSchedule';
import { useTranslation } from '@/hooks/useTranslation';
import { formatDateList } from '@/lib/prayer-text';

import { DerivedTimesHint } from './DerivedTimesHint';
import { selectColumns, TableHeader, TableRow } from './MonthTable';

type Preview = Schemas['PrayerFilePreview'];

/** Timetables for one place differ by less than this, so more suggests another place. */
const MAX_USUAL_DIFFERENCE_MIN = 5;
const COLUMNS = selectColumns([]);

function ValidFile({ preview }: { preview: Preview }) {
  const { t } = useTranslation();
  const difference = preview.maxDifferenceMin ?? 0;
  return (
    <>
      <Banner tone="success" message={t('prayer.file.valid', { total: preview.rowCount })} />
      {difference > MAX_USUAL_DIFFERENCE_MIN && (
        <Banner message={t('prayer.file.differs', { total: difference })} />
      )}
      <DerivedTimesHint fields={preview.derivedFields} />
      <Section title={t('prayer.file.sample')}>
        <TableHeader columns={COLUMNS} />
        {preview.sampleDays.map((day) => (
          <TableRow key={day.date} day={day} columns={COLUMNS} caption="shortMonth" />
        ))}
      </Section>
    </>
  );
}

function RejectedFile({ preview }: { preview: Preview }) {
  const { t, language } = useTranslation();
  const { getName } = usePrayerFormat();
  const { missingCount, missingDates, expectedRowCount, issues, issueCount } = preview;
  return (
    <>
      <Banner
        tone="danger"
        title={t('prayer.file.rejected')}
        message={t('prayer.file.fixAndRetry')}
      />
      <Section title={t('prayer.file.problems')}>
        {missingCount > 0 && (
          <ListRow
            icon="calendar"
            tone="danger"
            title={t('prayer.file.missing', { count: missingCount, total: expectedRowCount })}
            subtitle={formatDateList(missingDates, language)}
          />
        )}
        {issues.map(({ code, row, field, value }, index) => (
          <ListRow
            key={index}
            icon="alert-circle"
            tone="danger"
            title={row ? t('prayer.file.row', { row }) : t('prayer.file.wholeFile')}
            subtitle={t(`prayer.file.issues.${code}`, {
              column: field ? getName(field) : t('prayer.file.dateColumn'),
              value: isolateLeftToRight(value ?? ''),
            })}
          />
        ))}
      </Section>
      {issueCount > issues.length && (
        <Hint>{t('prayer.file.moreProblems', { total: issueCount - issues.length })}</Hint>
      )}
    </>
  );
}

interface FilePreviewProps {
  preview: Preview;
  onChangeYear: (year: number) => void;
}

export function FilePreview({ preview, onChangeYear }: FilePreviewProps) {
  const { t } = useTranslation();
  const year = preview.detectedYear;
  if (preview.isValid) return <ValidFile preview={preview} />;
  if (year === null) return <RejectedFile preview={preview} />;
  return (
    <Banner
      tone="danger"
      title={t('prayer.file.rejected')}
      message={t('prayer.file.otherYear', { year })}
      action={{ label: t('prayer.file.useYear', { year }), onPress: () => onChangeYear(year) }}
    />
  );
}
