import { router } from 'expo-router';

import { getMonthRange, getWeekStart, getYearMonth } from '@core/schedule/calendar';
import { isTakingPlace } from '@core/schedule/session-time';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useCalendar } from '@/hooks/useCalendar';
import { useWeekSessions } from '@/hooks/useKuliah';
import { useProgrammes } from '@/hooks/useProgrammes';
import { useRosterWeek } from '@/hooks/useRosters';
import { useTasks } from '@/hooks/useTasks';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';

/** The Display hub's links to dated content, each with its current count. */
export function ScheduleSection() {
  const { t } = useTranslation();
  const today = useToday();
  const rows = [
    {
      href: '/kuliah',
      icon: 'book',
      title: t('kuliah.hubTitle'),
      items: useWeekSessions().data?.filter(isTakingPlace),
    },
    {
      href: '/programmes',
      icon: 'sparkles',
      title: t('schedule.programmes.title'),
      items: useProgrammes('current').data,
    },
    {
      href: '/calendar',
      icon: 'calendar',
      title: t('schedule.calendar.title'),
      items: useCalendar(getMonthRange(getYearMonth(today))).data?.events,
    },
    {
      href: '/rosters',
      icon: 'people',
      title: t('schedule.rosters.title'),
      items: useRosterWeek(getWeekStart(today)).data,
    },
    {
      href: '/tasks',
      icon: 'checkbox',
      title: t('schedule.tasks.title'),
      items: useTasks({ done: false }).data,
    },
  ] as const;

  return (
    <Section title={t('schedule.title')}>
      {rows.map(({ href, icon, title, items }) => (
        <ListRow
          key={href}
          icon={icon}
          tone="accent"
          title={title}
          value={items?.length.toString()}
          onPress={() => router.navigate(href)}
        />
      ))}
    </Section>
  );
}
