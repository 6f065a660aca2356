export function ScheduleSection() {
  return null;
}
