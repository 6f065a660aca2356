import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useColorSchemeName } from '@/hooks/useColors';
import { useTranslation } from '@/hooks/useTranslation';

import type { DateTimePickerProps } from '../device';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// A day without a daylight-saving change, on which every time exists.
const REFERENCE_DATE = new Date(2027, 0, 15);

export function NativeDateTimePicker(props: DateTimePickerProps) {
  const { mode, title, value, onConfirm, onCancel } = props;
  const { t, language } = useTranslation();
  const colorScheme = useColorSchemeName();
  const [selection, setSelection] = useState(() => parse(value, PATTERNS[mode], REFERENCE_DATE));
  const confirmDate = (date: Date) => onConfirm(format(date, PATTERNS[mode]));

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode={mode}
        value={selection}
        onValueChange={(_event, date) => confirmDate(date)}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        value={selection}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={language}
        themeVariant={colorScheme}
        onValueChange={(_event, date) => setSelection(date)}
      />
      <Button label={t('common.done')} onPress={() => confirmDate(selection)} />
    </Sheet>
  );
}
