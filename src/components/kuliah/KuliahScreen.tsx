import { router } from 'expo-router';
import { useState } from 'react';

import { getMonthRange, getWeekEnd, getYearMonth, shiftMonth } from '@core/schedule/calendar';
import type { KuliahSession } from '@core/schedule/types';
import { formatDate } from '@core/time/format';

import { type ListSection, RecordListScreen } from '@/components/records/RecordListScreen';
import { SlideOffBanner } from '@/components/records/SlideOffBanner';
import { useShowingSection } from '@/components/records/useShowingSection';
import { PeriodStepper } from '@/components/schedule/PeriodStepper';
import { Banner } from '@/components/ui/Banner';
import { useDeleteKuliahSession, useKuliahSessions, useSuspensions } from '@/hooks/useKuliah';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { formatDateRange } from '@/lib/activities';

import { KuliahShortcuts } from './KuliahShortcuts';
import { SessionRow } from './SessionRow';
import { SessionSheet } from './SessionSheet';

function useSessionSections(
  sessions: KuliahSession[],
  today: string,
): ListSection<KuliahSession>[] {
  const { t } = useTranslation();
  const lastTvDate = getWeekEnd(today);
  const upcoming = sessions.filter(({ date }) => date >= today);
  const unsuspended = upcoming.filter(({ isSuspended }) => !isSuspended);
  const thisWeek = unsuspended.filter(({ date }) => date <= lastTvDate);
  const later = unsuspended.filter(({ date }) => date > lastTvDate);
  return [
    useShowingSection('kuliahWeek', thisWeek),
    { title: t('common.schedule.section.scheduled', { total: later.length }), items: later },
    { title: t('kuliah.suspended'), items: upcoming.filter(({ isSuspended }) => isSuspended) },
    {
      title: t('common.schedule.section.ended'),
      items: sessions.filter(({ date }) => date < today),
    },
  ];
}

export function KuliahScreen() {
  const { t, language } = useTranslation();
  const today = useToday();
  const [monthOffset, setMonthOffset] = useState(0);
  const [selectedId, setSelectedId] = useState<string>();
  const yearMonth = shiftMonth(getYearMonth(today), monthOffset);
  const range = getMonthRange(yearMonth);
  // The current month also lists the next month's sessions that the TV already shows.
  if (monthOffset === 0 && getWeekEnd(today) > range.to) range.to = getWeekEnd(today);
  const sessions = useKuliahSessions(range);
  const selectedSession = sessions.data?.find(({ id }) => id === selectedId);
  const suspensions = useSuspensions().data?.filter(
    ({ startDate, endDate }) => startDate <= range.to && endDate >= range.from,
  );

  const header = (
    <>
      <SlideOffBanner kind="kuliahWeek" />
      <KuliahShortcuts />
      <PeriodStepper
        unit="month"
        title={formatDate(yearMonth, 'monthYear', language)}
        offset={monthOffset}
        onChange={setMonthOffset}
      />
      {suspensions?.map(({ id, reason, startDate, endDate }) => (
        <Banner
          key={id}
          icon="pause-circle"
          title={reason || t('kuliah.suspensions.title')}
          message={formatDateRange(startDate, endDate, language)}
          action={{
            label: t('kuliah.suspensions.view'),
            onPress: () => router.push(`/kuliah/suspensions/${id}`),
          }}
        />
      ))}
    </>
  );

  return (
    <>
      <RecordListScreen
        title={t('kuliah.title')}
        query={sessions}
        sections={useSessionSections(sessions.data ?? [], today)}
        renderRow={(session) => (
          <SessionRow session={session} today={today} onPress={() => setSelectedId(session.id)} />
        )}
        permission="editContent"
        addHref={`/kuliah/new?date=${monthOffset === 0 ? today : range.from}`}
        onDelete={useDeleteKuliahSession()}
        header={header}
        empty={{
          icon: 'book',
          title: t('kuliah.emptyTitle'),
          message: t('kuliah.emptyMessage'),
          actionLabel: t('kuliah.addFirst'),
        }}
      />
      {selectedSession && (
        <SessionSheet session={selectedSession} onClose={() => setSelectedId(undefined)} />
      )}
    </>
  );
}
