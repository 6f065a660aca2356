import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DAYS_PER_WEEK, getWeekEnd, listWeekDates } from '@core/schedule/calendar';
import { formatDate } from '@core/time/format';

import { type BindingProps, useFormField } from '@/components/form/fields';
import { DateBadge } from '@/components/schedule/DateBadge';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import { SwitchRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/hooks/useTranslation';
import { formatDateRange, joinDetails } from '@/lib/activities';

/** Selects any of the seven dates from weekStart. */
export function WeekDatesField<Values extends FieldValues, Output>({
  weekStart,
  ...binding
}: BindingProps<Values, Output> & { weekStart: string }) {
  const { t, language } = useTranslation();
  const { value, onChange, error } = useFormField(binding);
  const selectedDates: string[] = value;
  const weekDates = listWeekDates(weekStart);
  const weekRange = formatDateRange(weekStart, getWeekEnd(weekStart), language);

  function renderDate(date: string) {
    const isSelected = selectedDates.includes(date);
    const otherDates = selectedDates.filter((selectedDate) => selectedDate !== date);
    return (
      <Touchable
        key={date}
        role="checkbox"
        aria-label={formatDate(date, 'weekdayDayMonth', language)}
        aria-checked={isSelected}
        onPress={() => onChange(isSelected ? otherDates : [...otherDates, date])}
        style={styles.date}
      >
        <DateBadge date={date} tone={isSelected ? 'solid' : 'primary'} />
      </Touchable>
    );
  }

  return (
    <Field label={joinDetails(t('schedule.rosters.days'), weekRange)} error={error}>
      <Row style={styles.dates}>{weekDates.map(renderDate)}</Row>
      <Section>
        <SwitchRow
          title={t('schedule.rosters.wholeWeek')}
          value={selectedDates.length === DAYS_PER_WEEK}
          onChange={(isWholeWeek) => onChange(isWholeWeek ? weekDates : [])}
        />
      </Section>
    </Field>
  );
}

const styles = StyleSheet.create({
  dates: { flexWrap: 'wrap' },
  date: { width: '22.8%' },
});
