import { type ComponentRef, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getDayEntries } from '@core/prayer/days';
import { formatHijriDate, parseHijriDate } from '@core/prayer/hijri';
import type { PrayerDay } from '@core/prayer/types';
import { getYearMonth, shiftMonth } from '@core/schedule/calendar';
import { formatHijriMonths } from '@core/schedule/hijri-range';
import { formatDate } from '@core/time/format';
import { getSiteDate } from '@core/time/site-time';

import { PeriodStepper } from '@/components/schedule/PeriodStepper';
import { Button } from '@/components/ui/Button';
import { Divider, useCardStyle } from '@/components/ui/Card';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenFrame, useBottomPadding } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { useTrustedNow } from '@/hooks/useBoxClock';
import { usePrayerMonth, usePrayerSchedule, useSharePrayerMonth } from '@/hooks/usePrayerSchedule';
import { useSession } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';

import { DayTimetable } from './DayTimetable';
import { selectColumns, TableHeader, TableRow } from './MonthTable';

function DaySheet({ day, onClose }: { day: PrayerDay; onClose: () => void }) {
  const { language } = useTranslation();
  const schedule = usePrayerSchedule().data;
  const times = schedule && getDayEntries({ ...schedule, days: [day] }, day.date);
  const hijriDate = day.hijriDate ? formatHijriDate(parseHijriDate(day.hijriDate), language) : '';
  return (
    <Sheet title={formatDate(day.date, 'full', language)} onClose={onClose}>
      {times && <DayTimetable times={times} title={hijriDate} />}
    </Sheet>
  );
}

function MonthDays({ days, today }: { days: PrayerDay[]; today: string }) {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [selectedDay, setSelectedDay] = useState<PrayerDay>();
  const columns = selectColumns(days);
  const scrollToRow = (y: number) =>
    scrollRef.current?.scrollTo({ y: Math.max(0, y - sizes.touchTarget), animated: false });
  return (
    <View style={[useCardStyle(), styles.table]}>
      <TableHeader columns={columns} />
      <ScrollView ref={scrollRef}>
        {days.map((day) => (
          <Touchable
            key={day.date}
            onPress={() => setSelectedDay(day)}
            onLayout={({ nativeEvent }) => day.date === today && scrollToRow(nativeEvent.layout.y)}
          >
            <Divider />
            <TableRow
              day={day}
              columns={columns}
              caption="shortWeekday"
              isToday={day.date === today}
            />
          </Touchable>
        ))}
      </ScrollView>
      {selectedDay && <DaySheet day={selectedDay} onClose={() => setSelectedDay(undefined)} />}
    </View>
  );
}

export function PrayerMonthScreen() {
  const { t, language } = useTranslation();
  const today = getSiteDate(useTrustedNow(), useSession().box.timeZone);
  const [monthOffset, setMonthOffset] = useState(0);
  const yearMonth = shiftMonth(getYearMonth(today), monthOffset);
  const query = usePrayerMonth(yearMonth);
  const hijriDates = Object.fromEntries(
    (query.data ?? []).flatMap(({ date, hijriDate }) => (hijriDate ? [[date, hijriDate]] : [])),
  );
  const shareMonth = useSharePrayerMonth();
  const shareButton = (
    <Button
      isCompact
      variant="secondary"
      icon="share-social"
      label={t('prayer.month.share')}
      isDisabled={!query.isComplete || !query.data?.length}
      isLoading={shareMonth.isPending}
      onPress={() => shareMonth.mutate({ yearMonth, days: query.data ?? [] })}
    />
  );
  return (
    <ScreenFrame title={t('prayer.month.title')} action={shareButton}>
      <Column grows gap="md" style={[styles.content, { paddingBottom: useBottomPadding() }]}>
        <ConnectionBanner />
        <PeriodStepper
          unit="month"
          title={formatDate(yearMonth, 'monthYear', language)}
          subtitle={formatHijriMonths(hijriDates, language)}
          offset={monthOffset}
          onChange={setMonthOffset}
        />
        <QueryView query={query}>
          {(days) =>
            days.length > 0 ? (
              <MonthDays key={yearMonth} days={days} today={today} />
            ) : (
              <EmptyState
                icon="calendar"
                title={t('prayer.month.emptyTitle')}
                message={t('prayer.month.emptyMessage')}
              />
            )
          }
        </QueryView>
      </Column>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  table: { flexShrink: 1, overflow: 'hidden' },
});
