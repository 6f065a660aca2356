import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useTimeContext } from '@/hooks/useNow';
import { describeWorldTime } from '@/lib/world-time';

export function WorldClockRow({
  label,
  tz,
  onPress,
}: { label: string; tz: string } & Pick<ListRowProps, 'onPress'>) {
  const { time, difference, isDaylight } = describeWorldTime(tz, useTimeContext());
  return (
    <ListRow
      title={label}
      subtitle={difference}
      value={time}
      icon={isDaylight ? 'sunny' : 'moon'}
      tone={isDaylight ? 'accent' : 'primary'}
      onPress={onPress}
    />
  );
}
