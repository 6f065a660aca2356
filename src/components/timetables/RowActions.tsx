import { useState } from 'react';

import type { ButtonProps } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { usePutRow, useResolveClashes, useSetRowExclusion } from '@/hooks/useTimetableImport';
import { useTranslation } from '@/hooks/useTranslation';
import { type TimetableRow, toRowFields, toRowFormInput } from '@/lib/timetable';
import { getServices } from '@/services';

import { openRowForm } from './routes';

const INITIAL_TIME = '19:30';

/** The one or two buttons that resolve a row's first problem. */
export function RowActions({ importId, row }: { importId: string; row: TimetableRow }) {
  const { t } = useTranslation();
  const putRow = usePutRow(importId);
  const exclusion = useSetRowExclusion(importId);
  const resolution = useResolveClashes(importId);
  const [isPickingTime, setIsPickingTime] = useState(false);
  const { DateTimePicker } = getServices();
  const { id: rowId, date, errors } = row;
  const input = toRowFormInput(row);

  function confirmRow(start = input.start): void {
    if (date) putRow.mutate({ rowId, body: toRowFields({ ...input, date, start }, row) });
  }

  function listActions(): ButtonProps[] {
    const edit = {
      label: t('timetable.row.fix'),
      icon: 'pencil',
      onPress: () => openRowForm(importId, rowId),
    } as const;
    if (row.status === 'excluded' && date) {
      return [
        {
          label: t('timetable.row.include'),
          icon: 'arrow-undo',
          onPress: () => exclusion.mutate({ rowId, isExcluded: false }),
        },
      ];
    }
    if (errors.includes('clash')) {
      return (['replace', 'keepBoth'] as const).map((choice) => ({
        label: t(`timetable.row.${choice}`),
        variant: choice === 'replace' ? 'primary' : 'secondary',
        onPress: () => resolution.mutate({ rowIds: [rowId], choice }),
      }));
    }
    if (errors.length === 1 && errors[0] === 'invalid_time' && row.warnings.length === 0) {
      return [
        { label: t('timetable.row.pickTime'), icon: 'time', onPress: () => setIsPickingTime(true) },
      ];
    }
    if (errors.length > 0) return [edit];
    if (row.warnings.length === 0) return [];
    return [
      { label: t('timetable.row.confirm'), icon: 'checkmark', onPress: confirmRow },
      { ...edit, variant: 'secondary' },
    ];
  }

  const actions = listActions();
  const isPending = putRow.isPending || exclusion.isPending || resolution.isPending;
  if (actions.length === 0) return null;
  return (
    <>
      <ButtonRow>
        {actions.map((action) => (
          <OnlineButton key={action.label} isCompact isDisabled={isPending} {...action} />
        ))}
      </ButtonRow>
      {isPickingTime && (
        <DateTimePicker
          mode="time"
          title={t('common.schedule.startAtTime')}
          value={INITIAL_TIME}
          onCancel={() => setIsPickingTime(false)}
          onConfirm={(time) => {
            setIsPickingTime(false);
            confirmRow({ afterPrayer: null, time });
          }}
        />
      )}
    </>
  );
}
