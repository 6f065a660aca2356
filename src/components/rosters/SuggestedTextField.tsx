import type { FieldValues } from 'react-hook-form';

import { type BindingProps, FormTextField, useFormField } from '@/components/form/fields';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Column } from '@/components/ui/Layout';
import { useTranslation } from '@/hooks/useTranslation';

const MAX_CHIP_COUNT = 6;

interface SuggestedTextFieldProps {
  label: string;
  suggestions: string[];
}

/** A text field with chips that complete what has been typed so far. */
export function SuggestedTextField<Values extends FieldValues, Output>({
  label,
  suggestions,
  ...binding
}: BindingProps<Values, Output> & SuggestedTextFieldProps) {
  const { t } = useTranslation();
  const { value, onChange, isReadOnly } = useFormField(binding);
  const text: string = value;
  // A chosen suggestion keeps the others visible, so that a wrong tap is easy to correct.
  const searchKey = suggestions.includes(text) ? '' : text.trim().toLowerCase();
  const matches = suggestions.filter((suggestion) => suggestion.toLowerCase().includes(searchKey));
  return (
    <Column gap="sm">
      <FormTextField {...binding} label={label} autoCapitalize="words" autoCorrect={false} />
      {!isReadOnly && matches.length > 0 && (
        <ChoiceChips
          label={t('schedule.rosters.suggestions')}
          choices={matches
            .slice(0, MAX_CHIP_COUNT)
            .map((match) => ({ value: match, label: match }))}
          value={text}
          onChange={onChange}
        />
      )}
    </Column>
  );
}
