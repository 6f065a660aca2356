import { StyleSheet } from 'react-native';

import { PRAYER_ANCHORS } from '@core/schedule/types';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Layout';
import { PickerRow } from '@/components/ui/PickerRow';
import { Section } from '@/components/ui/Section';
import { useActivityLabels } from '@/hooks/useActivityLabels';
import { useIsOnline } from '@/hooks/useConnection';
import { useResolveClashes, useUpdateImport } from '@/hooks/useTimetableImport';
import { useTranslation } from '@/hooks/useTranslation';
import { countRows, type TimetableImport } from '@/lib/timetable';

import { openCorners } from './routes';
import { SourcePreview } from './SourcePreview';
import { useMonthChoices } from './useMonthChoices';

function CountBadges({ timetable }: { timetable: TimetableImport }) {
  const { t } = useTranslation();
  const { valid, uncertain, invalid, duplicate } = countRows(timetable.rows);
  const badges = [
    { name: 'ready', total: valid - uncertain, tone: 'success', icon: 'checkmark-circle' },
    { name: 'uncertain', total: uncertain, tone: 'accent', icon: 'help-circle' },
    { name: 'invalid', total: invalid, tone: 'danger', icon: 'alert-circle' },
    { name: 'duplicate', total: duplicate, tone: 'neutral', icon: 'checkmark-done' },
  ] as const;
  return (
    <Row style={styles.badges}>
      {badges
        .filter(({ total }) => total > 0)
        .map(({ name, total, tone, icon }) => (
          <Badge
            key={name}
            tone={tone}
            icon={icon}
            label={t(`timetable.counts.${name}`, { total })}
          />
        ))}
    </Row>
  );
}

/** The problems that one action solves for many rows. */
function ImportBanners({ timetable }: { timetable: TimetableImport }) {
  const { t } = useTranslation();
  const { id, rows, pages } = timetable;
  const resolution = useResolveClashes(id);
  const rowIds = rows.filter((row) => row.errors.includes('clash')).map((row) => row.id);
  const mismatchCount = rows.filter((row) => row.errors.includes('weekday_mismatch')).length;
  const unreadPageIndex = pages.findIndex((page) => page.original && !page.rectified);
  return (
    <>
      {mismatchCount > rows.length / 2 && (
        <Banner tone="danger" message={t('timetable.month.mismatch')} />
      )}
      {rowIds.length > 1 && (
        <Banner
          message={t('timetable.review.clashes', { total: rowIds.length })}
          action={{
            label: t('timetable.review.replaceAll'),
            onPress: () => resolution.mutate({ rowIds, choice: 'replace' }),
          }}
        />
      )}
      {unreadPageIndex >= 0 && (
        <Banner
          message={t('timetable.review.unreadPage', { number: unreadPageIndex + 1 })}
          action={{
            label: t('timetable.corners.title'),
            onPress: () => openCorners(id, unreadPageIndex),
          }}
        />
      )}
    </>
  );
}

export function ReviewHeader({ timetable }: { timetable: TimetableImport }) {
  const { t } = useTranslation();
  const isDisabled = !useIsOnline();
  const { getPrayerName } = useActivityLabels();
  const update = useUpdateImport(timetable.id);
  const monthChoices = useMonthChoices(timetable);
  const usesDefaultPrayer = timetable.rows.some((row) => row.startText === '');
  return (
    <>
      <SourcePreview timetable={timetable} />
      <CountBadges timetable={timetable} />
      <ImportBanners timetable={timetable} />
      {(timetable.yearMonth !== null || usesDefaultPrayer) && (
        <Section>
          {timetable.yearMonth !== null && (
            <PickerRow
              icon="calendar"
              title={t('timetable.month.label')}
              choices={monthChoices}
              value={timetable.yearMonth}
              isDisabled={isDisabled}
              onChange={(yearMonth) => update.mutate({ yearMonth })}
            />
          )}
          {usesDefaultPrayer && (
            <PickerRow
              icon="time"
              title={t('timetable.review.defaultPrayer')}
              choices={PRAYER_ANCHORS.map((value) => ({ value, label: getPrayerName(value) }))}
              value={timetable.defaultPrayer}
              isDisabled={isDisabled}
              onChange={(defaultPrayer) => update.mutate({ defaultPrayer })}
            />
          )}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ badges: { flexWrap: 'wrap' } });
