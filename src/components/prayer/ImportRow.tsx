import { Badge } from '@/components/ui/Badge';
import { ControlRow } from '@/components/ui/ControlRow';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { useTimeContext } from '@/hooks/useNow';
import { type PrayerImport, useUndoPrayerImport } from '@/hooks/usePrayerImports';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/lib/activities';
import { formatMoment } from '@/lib/schedule';
import { requestConfirmation } from '@/stores/confirmation';

interface ImportRowProps {
  item: PrayerImport;
  /** True for the newest import of its year that is not undone. */
  isInForce: boolean;
  /** True if undoing item leaves its year without times. */
  isOnlySource: boolean;
  onShowNotes: () => void;
}

export function ImportRow({ item, isInForce, isOnlySource, onShowNotes }: ImportRowProps) {
  const { t } = useTranslation();
  const context = useTimeContext();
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
    joinDetails(t(`prayer.values.${source}`), t('prayer.imports.days', { count: rows })),
    formatMoment(item.createdAt, context),
    faultCount > 0 && t('prayer.imports.faults', { count: faultCount }),
  ];
  const activeTone = faultCount > 0 ? 'accent' : 'success';
  return (
    <ControlRow
      icon={source === 'auto' ? 'cloud-download' : 'document-text'}
      tone={isInForce ? activeTone : 'neutral'}
      title={t(isInForce ? 'prayer.imports.yearInForce' : 'prayer.imports.year', { year })}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={faultCount + derivedFields.length > 0 ? onShowNotes : undefined}
    >
      {undone ? (
        <Badge label={t('prayer.fields.undone')} />
      ) : (
        <OnlineButton
          isCompact
          variant="plain"
          icon="arrow-undo"
          label={t('common.undo')}
          isLoading={undo.isPending}
          onPress={confirmAndUndo}
        />
      )}
    </ControlRow>
  );
}
