import { CalendarEventForm } from '@/components/calendar/CalendarEventForm';
import { createEditScreen } from '@/components/records/createEditScreen';
import { useCalendarEvent } from '@/hooks/useCalendar';

export default createEditScreen('schedule.calendar.edit', useCalendarEvent, (event) => (
  <CalendarEventForm event={event} />
));
