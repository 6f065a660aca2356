import { router } from 'expo-router';

import { formatDaysRemaining } from '@core/schedule/labels';
import type { Programme } from '@core/schedule/types';
import { formatDate } from '@core/time/format';
import { countDaysBetween } from '@core/time/site-time';

import { RecordListScreen } from '@/components/records/RecordListScreen';
import { SlideOffBanner } from '@/components/records/SlideOffBanner';
import { useShowingSection } from '@/components/records/useShowingSection';
import { ActivityRow } from '@/components/schedule/ActivityRow';
import { DateBadge } from '@/components/schedule/DateBadge';
import { Badge } from '@/components/ui/Badge';
import { useActivityLabels } from '@/hooks/useActivityLabels';
import { useDeleteProgramme, useProgrammes } from '@/hooks/useProgrammes';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails, mergeById } from '@/lib/activities';

function ProgrammeRow({ programme, today }: { programme: Programme; today: string }) {
  const { language } = useTranslation();
  const { formatStart } = useActivityLabels();
  const { id, title, date, afterPrayer, time, location } = programme;
  const dayCount = countDaysBetween(today, date);
  const hasEnded = dayCount < 0;
  const day = formatDate(date, hasEnded ? 'dayMonthYear' : 'weekday', language);
  return (
    <ActivityRow
      leading={
        <DateBadge date={date} heading="shortMonth" tone={hasEnded ? 'neutral' : 'primary'} />
      }
      title={title}
      details={[joinDetails(day, formatStart(afterPrayer, time)), location]}
      badge={
        !hasEnded && (
          <Badge
            tone={dayCount === 0 ? 'success' : 'accent'}
            icon="hourglass"
            label={formatDaysRemaining(dayCount, language)}
          />
        )
      }
      isMuted={hasEnded}
      onPress={() => router.push(`/programmes/${id}`)}
    />
  );
}

export function ProgrammeListScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const current = useProgrammes('current');
  const ended = useProgrammes('ended');
  const programmes = mergeById(current.data, ended.data);
  const upcoming = programmes.filter(({ date }) => date >= today);
  return (
    <RecordListScreen
      title={t('schedule.programmes.title')}
      query={{ ...current, loadMore: ended.loadMore, isLoadingMore: ended.isLoadingMore }}
      sections={[
        useShowingSection('programmes', upcoming),
        {
          title: t('common.schedule.section.ended'),
          items: programmes.filter(({ date }) => date < today),
        },
      ]}
      renderRow={(programme) => <ProgrammeRow programme={programme} today={today} />}
      permission="editContent"
      addHref="/programmes/new"
      onDelete={useDeleteProgramme()}
      header={<SlideOffBanner kind="programmes" />}
      empty={{
        icon: 'sparkles',
        title: t('schedule.programmes.emptyTitle'),
        message: t('schedule.programmes.emptyMessage'),
        actionLabel: t('schedule.programmes.addFirst'),
      }}
    />
  );
}
