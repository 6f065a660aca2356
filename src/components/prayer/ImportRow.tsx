import { formatDate } from '@core/time/format';
import { getSiteDate } from '@core/time/site-time';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useIsOnline } from '@/hooks/useConnection';
import { useTimeContext } from '@/hooks/useNow';
import { type PrayerImport, useUndoPrayerImport } from '@/hooks/usePrayerImports';
import { useTranslation } from '@/hooks/useTranslation';
import { requestConfirmation } from '@/stores/confirmation';

interface ImportRowProps {
  item: PrayerImport;
  /** True if undoing item leaves its year without times. */
  isOnlySource: boolean;
  onShowNotes: () => void;
}

export function ImportRow({ item, isOnlySource, onShowNotes }: ImportRowProps) {
  const { t } = useTranslation();
  const { timeZone, language } = useTimeContext();
  const isOnline = useIsOnline();
  const undo = useUndoPrayerImport();
  const { id, year, source, rows, undone, repairs, skippedDates, derivedFields } = item;
  const faultCount = repairs.length + skippedDates.length;

  async function confirmAndUndo(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('prayer.imports.undoTitle', { year }),
      message: t(isOnlySource ? 'prayer.imports.undoOnlySource' : 'prayer.imports.undoMessage'),
      confirmLabel: t('prayer.imports.undoConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) undo.mutate(id);
  }

  const lines = [
    `${t(`prayer.values.${source}`)} · ${t('prayer.imports.days', { count: rows })}`,
    formatDate(getSiteDate(item.createdAt, timeZone), 'dayMonthYear', language),
    faultCount > 0 && t('prayer.imports.faults', { count: faultCount }),
  ];
  const activeTone = faultCount > 0 ? 'accent' : 'success';
  return (
    <ListRow
      icon={source === 'auto' ? 'cloud-download' : 'document-text'}
      tone={undone ? 'neutral' : activeTone}
      title={t('prayer.imports.year', { year })}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={faultCount + derivedFields.length > 0 ? onShowNotes : undefined}
      trailing={
        undone ? (
          <Badge label={t('prayer.fields.undone')} />
        ) : (
          <Button
            isCompact
            variant="plain"
            icon="arrow-undo"
            label={t('common.undo')}
            isDisabled={!isOnline}
            isLoading={undo.isPending}
            onPress={confirmAndUndo}
          />
        )
      }
    />
  );
}
