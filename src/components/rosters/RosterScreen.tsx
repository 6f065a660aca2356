import { router } from 'expo-router';
import { useState } from 'react';

import { DAYS_PER_WEEK, getWeekEnd, getWeekStart, groupByDate } from '@core/schedule/calendar';
import { formatDaysRemaining } from '@core/schedule/labels';
import type { RosterSlot } from '@core/schedule/types';
import { formatDate } from '@core/time/format';
import { addDays } from '@core/time/site-time';

import { type ListSection, RecordListScreen } from '@/components/records/RecordListScreen';
import { SlideOffBanner } from '@/components/records/SlideOffBanner';
import { PeriodStepper } from '@/components/schedule/PeriodStepper';
import { ListRow } from '@/components/ui/ListRow';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { useCopyRosterWeek, useDeleteRosterSlot, useRosterWeek } from '@/hooks/useRosters';
import { usePermission } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { formatDateRange, joinDetails } from '@/lib/activities';

const WEEK_NAMES: Record<number, 'previous' | 'current' | 'next'> = {
  [-1]: 'previous',
  0: 'current',
  1: 'next',
};

export function RosterScreen() {
  const { t, language } = useTranslation();
  const today = useToday();
  const canEdit = usePermission('editContent');
  const copyWeek = useCopyRosterWeek();
  const [weekOffset, setWeekOffset] = useState(0);
  const weekStart = addDays(getWeekStart(today), weekOffset * DAYS_PER_WEEK);
  const slots = useRosterWeek(weekStart);
  const weekName = WEEK_NAMES[weekOffset];

  const items = slots.data ?? [];
  // The days that have passed go last, so that today is at the top.
  const orderedItems = [
    ...items.filter(({ date }) => date >= today),
    ...items.filter(({ date }) => date < today),
  ];
  const sections = [...groupByDate(orderedItems)].map(
    ([date, daySlots]): ListSection<RosterSlot> => ({
      title: joinDetails(
        date === today && formatDaysRemaining(0, language),
        date < today && weekOffset === 0 && t('common.schedule.section.ended'),
        formatDate(date, 'weekdayDayMonth', language),
      ),
      color: date === today ? 'success' : undefined,
      items: daySlots,
    }),
  );

  const header = (
    <>
      <SlideOffBanner kind="rosters" />
      <PeriodStepper
        unit="week"
        title={formatDateRange(weekStart, getWeekEnd(weekStart), language)}
        subtitle={weekName && t(`schedule.rosters.weeks.${weekName}`)}
        offset={weekOffset}
        onChange={setWeekOffset}
      />
      {canEdit && (
        <OnlineButton
          isCompact
          variant="secondary"
          icon="copy-outline"
          label={t('schedule.rosters.copyWeek')}
          isLoading={copyWeek.isPending}
          onPress={() => copyWeek.mutate(weekStart)}
        />
      )}
    </>
  );

  return (
    <RecordListScreen
      title={t('schedule.rosters.title')}
      query={slots}
      sections={sections}
      renderRow={({ id, duty, personName }) => (
        <ListRow title={personName} value={duty} onPress={() => router.push(`/rosters/${id}`)} />
      )}
      permission="editContent"
      addHref={`/rosters/new?date=${weekStart}`}
      onDelete={useDeleteRosterSlot()}
      header={header}
      empty={{
        icon: 'people',
        title: t('schedule.rosters.emptyTitle'),
        message: t('schedule.rosters.emptyMessage'),
        actionLabel: t('schedule.rosters.addFirst'),
      }}
    />
  );
}
