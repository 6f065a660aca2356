import { useState } from 'react';

import { formatDate, formatTimeOfDay } from '@core/time/format';

import { useToday } from '@/hooks/useToday';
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

interface PickerRowProps<Value> extends RowProps, ChoiceListProps<Value> {
  /** Shows the choice beside the title, to match the rows of a settings list. */
  isSetting?: boolean;
}

/** A row that shows the selected choice and opens a sheet to change it. */
export function PickerRow<Value>({
  choices,
  value,
  onChange,
  isSetting,
  ...row
}: PickerRowProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = choices.find((choice) => choice.value === value)?.label ?? t('common.choose');
  const selection = isSetting ? { value: label } : { subtitle: label, isField: true };
  return (
    <>
      <ListRow {...row} {...selection} onPress={() => setIsOpen(true)} />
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
  /** Shown while value is null. */
  placeholder?: string;
  onChange: (value: string) => void;
}

/** A row that opens the platform's date or time picker. */
export function DateTimeRow(props: DateTimeRowProps) {
  const { mode, value, initialValue, placeholder, onChange, ...row } = props;
  const { t, language } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { DateTimePicker } = getServices();
  const formatValue = (text: string) =>
    mode === 'date' ? formatDate(text, 'full', language) : formatTimeOfDay(text, language);
  const today = useToday();
  return (
    <>
      <ListRow
        icon={mode === 'date' ? 'calendar' : 'time'}
        {...row}
        isField
        subtitle={value ? formatValue(value) : (placeholder ?? t('common.choose'))}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={row.title}
          value={value ?? initialValue ?? (mode === 'date' ? today : '12:00')}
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
