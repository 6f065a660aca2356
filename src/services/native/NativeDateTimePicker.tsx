import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useColorSchemeName } from '@/hooks/useColors';
import { useTranslation } from '@/hooks/useTranslation';

import type { DateTimePickerProps } from '../device';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// A day without a daylight-saving change, on which every time exists.
const REFERENCE_DATE = '2027-01-15';

/** The pickers work in the phone's time zone, so value is read and written in that zone. */
function parseValue({ mode, value }: DateTimePickerProps): Date {
  return parseISO(mode === 'date' ? value : `${REFERENCE_DATE}T${value}`);
}

/** The library's component would reset the dialog to value whenever the parent renders. */
function AndroidDialog(props: DateTimePickerProps) {
  const { mode, onConfirm, onCancel } = props;
  const getInitialDate = useEffectEvent(() => parseValue(props));
  const confirmDate = useEffectEvent((date: Date) => onConfirm(format(date, PATTERNS[mode])));
  const cancelDialog = useEffectEvent(onCancel);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getInitialDate(),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosSheet(props: DateTimePickerProps) {
  const { mode, title, onConfirm, onCancel } = props;
  const { t, language } = useTranslation();
  const colorScheme = useColorSchemeName();
  const [selection, setSelection] = useState(() => parseValue(props));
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
      <Button
        label={t('common.done')}
        onPress={() => onConfirm(format(selection, PATTERNS[mode]))}
      />
    </Sheet>
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosSheet {...props} />;
}
