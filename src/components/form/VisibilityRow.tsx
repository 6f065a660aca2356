import type { FieldValues } from 'react-hook-form';

import { useTranslation } from '@/hooks/useTranslation';

import { type BindingProps, FormSwitchRow } from './fields';

/** The switch that takes an item off the TV without deleting it. */
export function VisibilityRow<Values extends FieldValues, Output>(
  props: BindingProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormSwitchRow
      {...props}
      icon="tv"
      tone="success"
      title={t('content.fields.active')}
      subtitle={t('content.activeHint')}
    />
  );
}
