/** The routes that open the session form. */
import { useLocalSearchParams } from 'expo-router';

import { addDays } from '@core/time/site-time';

import { createEditScreen } from '@/components/records/createEditScreen';
import { useKuliahSession } from '@/hooks/useKuliah';
import { useToday } from '@/hooks/useToday';
import { parseDateParameter } from '@/lib/activities';
import { buildNewSessionValues, buildSessionValues } from '@/lib/kuliah-form';

import { SessionForm } from './SessionForm';

export function NewSessionScreen() {
  const today = useToday();
  const date = parseDateParameter(useLocalSearchParams().date) ?? today;
  return <SessionForm title="kuliah.new" initialValues={buildNewSessionValues(date)} />;
}

export const EditSessionScreen = createEditScreen('kuliah.edit', useKuliahSession, (session) => (
  <SessionForm title="kuliah.edit" session={session} initialValues={buildSessionValues(session)} />
));

/** Creates a copy of a postponed session on another date. */
export const ReplacementSessionScreen = createEditScreen(
  'kuliah.replacement',
  useKuliahSession,
  (session) => (
    <SessionForm
      title="kuliah.replacement"
      initialValues={buildNewSessionValues(addDays(session.date, 1), session)}
    />
  ),
);
