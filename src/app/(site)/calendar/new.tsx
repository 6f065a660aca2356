export { CalendarEventForm as default } from '@/components/calendar/CalendarEventForm';
