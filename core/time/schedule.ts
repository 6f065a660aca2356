export type ScheduleStatus = 'scheduled' | 'showing' | 'ended';

export interface Schedule {
  startAt: string;
  endAt: string;
}

export function getScheduleStatus({ startAt, endAt }: Schedule, now: number): ScheduleStatus {
  if (now >= Date.parse(endAt)) return 'ended';
  return now >= Date.parse(startAt) ? 'showing' : 'scheduled';
}
