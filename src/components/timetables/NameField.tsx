import { type Control, useWatch } from 'react-hook-form';

import { FormTextField, useFormField } from '@/components/form/fields';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Column } from '@/components/ui/Layout';
import { useTranslation } from '@/hooks/useTranslation';
import type { RowFormInput, RowFormValues } from '@/lib/timetable';

const MAX_SUGGESTION_COUNT = 3;
const MIN_SEARCH_WORD_LENGTH = 3;

interface NameFieldProps {
  control: Control<RowFormInput, unknown, RowFormValues>;
  name: 'speakerName' | 'kitabTitle';
  label: string;
  savedNames: string[];
  /** Offered as a choice, for when the match is wrong. */
  printedName?: string;
}

/** Returns the saved names that contain the last word of text. */
function findSuggestions(savedNames: string[], text: string): string[] {
  const lastWord =
    text
      .trim()
      .toLowerCase()
      .split(/[\s.]+/)
      .at(-1) ?? '';
  if (lastWord.length < MIN_SEARCH_WORD_LENGTH || savedNames.includes(text)) return [];
  return savedNames
    .filter((name) => name.toLowerCase().includes(lastWord))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** A text field that suggests saved names. */
export function NameField({ control, name, label, savedNames, printedName }: NameFieldProps) {
  const { t } = useTranslation();
  const { onChange } = useFormField({ control, name });
  const value = useWatch({ control, name });
  const choices = findSuggestions(savedNames, value).map((text) => ({ value: text, label: text }));
  if (printedName && printedName !== value) {
    choices.push({ value: printedName, label: t('timetable.row.printed', { text: printedName }) });
  }
  return (
    <Column gap="sm">
      <FormTextField
        control={control}
        name={name}
        label={label}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {choices.length > 0 && (
        <ChoiceChips
          label={t('timetable.form.suggestions')}
          choices={choices}
          value={value}
          onChange={onChange}
        />
      )}
    </Column>
  );
}
