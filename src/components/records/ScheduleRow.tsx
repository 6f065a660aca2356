import { getScheduleStatus, type Schedule } from '@core/time/schedule';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useTimeContext } from '@/hooks/useNow';
import { describeSchedule } from '@/lib/schedule';

const STATUS_ICONS = {
  showing: { icon: 'tv', tone: 'success' },
  scheduled: { icon: 'time', tone: 'primary' },
  ended: { icon: 'checkmark-done', tone: 'neutral' },
} as const;

/** A row whose icon and subtitle say when its item is on the TV. */
export function ScheduleRow({ schedule, ...row }: ListRowProps & { schedule: Schedule }) {
  const context = useTimeContext();
  return (
    <ListRow
      {...STATUS_ICONS[getScheduleStatus(schedule, context.now)]}
      subtitle={describeSchedule(schedule, context)}
      {...row}
    />
  );
}
