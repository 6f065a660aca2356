import { addDays } from '@core/time/site-time';
import { formatDate } from '@core/time/format';
import { isolateLeftToRight } from '@core/text/direction';

import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useActivityLabels } from '@/hooks/useActivityLabels';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/lib/activities';
import type { TimetableRow } from '@/lib/timetable';

// Any Monday serves to turn a weekday index into its name.
const REFERENCE_MONDAY = '2024-01-01';

/** Says in a sentence each what is wrong with the row, or uncertain about it. */
export function RowProblems({ row }: { row: TimetableRow }) {
  const { t, language } = useTranslation();
  const { getSessionTitle } = useActivityLabels();
  const values = {
    time: isolateLeftToRight(row.startText),
    name: row.speakerName,
    printed: formatDate(addDays(REFERENCE_MONDAY, row.printedWeekday ?? 0), 'weekday', language),
    date: row.date && formatDate(row.date, 'weekdayDayMonth', language),
    sessions: row.clashes
      .map((session) => joinDetails(getSessionTitle(session), session.speaker?.name))
      .join('; '),
  };
  return (
    <Column gap="xs">
      {row.errors.map((error) => (
        <Text key={error} variant="label" color="danger">
          {t(`timetable.problems.${error}`, values)}
        </Text>
      ))}
      {row.warnings.map((warning) => (
        <Text key={warning} variant="label" color="accentText">
          {t(`timetable.problems.${warning}`, values)}
        </Text>
      ))}
      {row.status === 'valid' && row.clashes.length > 0 && (
        <Text variant="subhead" color="textSecondary">
          {t('timetable.row.replaces', values)}
        </Text>
      )}
    </Column>
  );
}
