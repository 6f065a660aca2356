import { StyleSheet } from 'react-native';
import type { FieldValues } from 'react-hook-form';

import { type BindingProps, useFormField } from '@/components/form/fields';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Layout';
import { DateTimeRow, type DateTimeRowProps } from '@/components/ui/PickerRow';
import { spacing } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';

/** A date or time row whose value can be cleared, with its error below it. */
export function OptionalDateTimeRow<Values extends FieldValues, Output>({
  control,
  name,
  ...row
}: BindingProps<Values, Output> & Pick<DateTimeRowProps, 'mode' | 'title' | 'initialValue'>) {
  const { t } = useTranslation();
  const { value, onChange, error, isReadOnly } = useFormField({ control, name });
  return (
    <Column style={error ? styles.withError : undefined}>
      <Field error={error}>
        <Row gap="xs">
          <Column grows>
            <DateTimeRow
              {...row}
              value={value}
              placeholder={t('schedule.notSet')}
              onChange={onChange}
              isDisabled={isReadOnly}
            />
          </Column>
          {value !== null && !isReadOnly && (
            <Button
              isIconOnly
              variant="plain"
              icon="close-circle"
              label={t('schedule.clearField', { field: row.title })}
              onPress={() => onChange(null)}
            />
          )}
        </Row>
      </Field>
    </Column>
  );
}

const styles = StyleSheet.create({ withError: { paddingBottom: spacing.md } });
