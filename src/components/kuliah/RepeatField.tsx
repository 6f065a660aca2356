import type { Control } from 'react-hook-form';

import { useFormField } from '@/components/form/fields';
import { OptionalDateTimeRow } from '@/components/schedule/OptionalDateTimeRow';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { Field } from '@/components/ui/Field';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/hooks/useTranslation';
import { describeRepeat, listRepeatRules, type SessionFormValues } from '@/lib/kuliah-form';

interface RepeatFieldProps {
  control: Control<SessionFormValues>;
  firstDate: string;
}

export function RepeatField({ control, firstDate }: RepeatFieldProps) {
  const { t, language } = useTranslation();
  const { value, onChange, error } = useFormField({ control, name: 'repeat' });
  const choices = [
    { value: 'none', label: t('kuliah.repeat.none') },
    ...listRepeatRules(firstDate).map((rule) => ({
      value: rule,
      label: describeRepeat(rule, firstDate, language),
    })),
  ];
  return (
    <Field label={t('kuliah.fields.repeat')} error={error}>
      <ChoiceList choices={choices} value={value} onChange={onChange} />
      {value !== 'none' && (
        <Section hint={t('kuliah.repeat.untilHint')}>
          <OptionalDateTimeRow
            control={control}
            name="until"
            mode="date"
            title={t('kuliah.fields.until')}
            initialValue={firstDate}
          />
        </Section>
      )}
    </Field>
  );
}
