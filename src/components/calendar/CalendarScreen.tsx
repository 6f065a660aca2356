import { router } from 'expo-router';
import { useState } from 'react';

import { formatHijriDate, parseHijriDate } from '@core/prayer/hijri';
import { getMonthRange, getYearMonth, shiftMonth } from '@core/schedule/calendar';
import { formatHijriMonths } from '@core/schedule/hijri-range';
import type { CalendarEntry } from '@core/schedule/types';
import { formatDate } from '@core/time/format';

import { RecordListScreen } from '@/components/records/RecordListScreen';
import { SlideOffBanner } from '@/components/records/SlideOffBanner';
import { DateBadge } from '@/components/schedule/DateBadge';
import { PeriodStepper } from '@/components/schedule/PeriodStepper';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Hint } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCalendar, useDeleteCalendarEvent } from '@/hooks/useCalendar';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/lib/activities';

import { MonthGrid } from './MonthGrid';

/** A holiday has no id of its own, and the list needs one. */
type ListEntry = CalendarEntry & { id: string };

export function CalendarScreen() {
  const { t, language } = useTranslation();
  const today = useToday();
  const [monthOffset, setMonthOffset] = useState(0);
  const [tappedDate, setTappedDate] = useState<string>();
  const yearMonth = shiftMonth(getYearMonth(today), monthOffset);
  const range = getMonthRange(yearMonth);
  const calendar = useCalendar(range);
  const { events = [], hijriDates = {}, holidayState } = calendar.data ?? {};
  const selectedDate =
    [tappedDate, today].find((date) => date?.startsWith(yearMonth)) ?? range.from;
  const entries = events.map((event): ListEntry => ({
    ...event,
    id: event.id ?? `${event.date} ${event.title}`,
  }));
  const selectedEntries = entries.filter(({ date }) => date === selectedDate);

  function formatHijri(date: string): string | undefined {
    return hijriDates[date] && formatHijriDate(parseHijriDate(hijriDates[date]), language);
  }

  function renderEntry({ id, title, date, source }: ListEntry) {
    const isHoliday = source === 'holiday';
    return (
      <ListRow
        leading={<DateBadge date={date} tone={isHoliday ? 'danger' : 'primary'} />}
        title={title}
        subtitle={joinDetails(isHoliday && t('schedule.calendar.holiday'), formatHijri(date))}
        onPress={isHoliday ? undefined : () => router.push(`/calendar/${id}`)}
      />
    );
  }

  const header = (
    <>
      <SlideOffBanner kind="calendar" />
      <PeriodStepper
        unit="month"
        title={formatDate(yearMonth, 'monthYear', language)}
        subtitle={formatHijriMonths(hijriDates, language)}
        offset={monthOffset}
        onChange={setMonthOffset}
      />
      <MonthGrid
        yearMonth={yearMonth}
        today={today}
        selectedDate={selectedDate}
        hijriDates={hijriDates}
        entries={events}
        onSelect={setTappedDate}
      />
      <Column aria-live="polite">
        <Text variant="label" isCentered>
          {joinDetails(
            formatDate(selectedDate, 'weekdayDayMonth', language),
            formatHijri(selectedDate),
          )}
        </Text>
        {entries.length > 0 && selectedEntries.length === 0 && (
          <Text variant="subhead" color="textSecondary" isCentered>
            {t('schedule.calendar.noEventsOnDate')}
          </Text>
        )}
      </Column>
    </>
  );

  return (
    <RecordListScreen
      title={t('schedule.calendar.title')}
      query={calendar}
      sections={[
        { items: selectedEntries },
        {
          title: t('schedule.calendar.restOfMonth'),
          items: entries.filter(({ date }) => date !== selectedDate),
        },
      ]}
      renderRow={renderEntry}
      permission="editContent"
      addHref={`/calendar/new?date=${selectedDate}`}
      onDelete={useDeleteCalendarEvent()}
      canDelete={({ source }) => source === 'manual'}
      header={header}
      footer={
        calendar.data && (
          <Hint>
            {holidayState
              ? t('schedule.calendar.stateHolidays', { state: holidayState })
              : t('schedule.calendar.nationalHolidays')}
          </Hint>
        )
      }
      empty={{
        icon: 'calendar',
        title: t('schedule.calendar.emptyTitle'),
        message: t('schedule.calendar.emptyMessage'),
        actionLabel: t('schedule.calendar.addFirst'),
      }}
    />
  );
}
