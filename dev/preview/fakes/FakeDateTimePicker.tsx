import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useTranslation } from '@/hooks/useTranslation';
import type { DateTimePickerProps } from '@/services/device';

export function FakeDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(value);
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        data-testid="date-time-input"
        type={mode}
        value={selection}
        onChange={(event) => setSelection(event.target.value)}
        style={{ padding: 12, fontSize: 20 }}
      />
      <Button
        label={t('common.done')}
        isDisabled={!selection}
        onPress={() => onConfirm(selection)}
      />
    </Sheet>
  );
}
