import { useState } from 'react';

import { formatDate, formatTimeOfDay } from '@core/time/format';

import { useTranslation } from '@/hooks/useTranslation';
import { getServices } from '@/services';

import { ChoiceList, type ChoiceListProps } from './ChoiceList';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

type RowProps = Pick<ListRowProps, 'title' | 'icon' | 'tone' | 'isDisabled'>;

export function PickerSheet<Value>({
  title,
  onClose,
  onChange,
  ...list
}: ChoiceListProps<Value> & { title: string; onClose: () => void }) {
  const selectValue = (value: Value) => {
    onClose();
    onChange(value);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <ChoiceList {...list} onChange={selectValue} />
    </Sheet>
  );
}

/** A row that shows the selected choice and opens a sheet to change it. */
export function PickerRow<Value>({
  choices,
  value,
  onChange,
  ...row
}: RowProps & ChoiceListProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = choices.find((choice) => choice.value === value)?.label ?? t('common.choose');
  return (
    <>
      <ListRow {...row} value={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PickerSheet
          title={row.title}
          choices={choices}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export interface DateTimeRowProps extends RowProps {
  mode: 'date' | 'time';
  /** 'YYYY-MM-DD' or 'HH:mm'. */
  value: string | null;
  /** What the picker starts at while value is null. */
  initialValue?: string;
  onChange: (value: string) => void;
}

/** A row that opens the platform's date or time picker. */
export function DateTimeRow({ mode, value, initialValue, onChange, ...row }: DateTimeRowProps) {
  const { t, language } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { DateTimePicker } = getServices();
  const formatValue = (text: string) =>
    mode === 'date' ? formatDate(text, 'full', language) : formatTimeOfDay(text, language);
  const getDefaultValue = () => (mode === 'date' ? new Date().toISOString().slice(0, 10) : '12:00');
  return (
    <>
      <ListRow
        icon={mode === 'date' ? 'calendar' : 'time'}
        {...row}
        subtitle={value ? formatValue(value) : t('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={row.title}
          value={value ?? initialValue ?? getDefaultValue()}
          onCancel={() => setIsOpen(false)}
          onConfirm={(selection) => {
            setIsOpen(false);
            onChange(selection);
          }}
        />
      )}
    </>
  );
}
