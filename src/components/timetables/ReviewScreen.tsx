import { FlashList } from '@shopify/flash-list';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@core/api/types';

import { GroupedRow } from '@/components/records/GroupedRow';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { ListCell } from '@/components/ui/ListCell';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { ScreenFrame, useBottomPadding } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useConnection';
import { useColors } from '@/hooks/useColors';
import { useSaveImport } from '@/hooks/useTimetableImport';
import { useTranslation } from '@/hooks/useTranslation';
import { countRows, needsAttention, type TimetableImport } from '@/lib/timetable';
import { requestConfirmation } from '@/stores/confirmation';

import { ReviewHeader } from './ReviewHeader';
import { ReviewRow } from './ReviewRow';
import { openCorners, openRowForm } from './routes';

// A shorter list fits in a few screens without a filter.
const MIN_FILTERED_ROW_COUNT = 8;

interface ReviewScreenProps {
  timetable: TimetableImport;
  onSaved: (result: Schemas['TimetableSaveResult']) => void;
}

function SaveFooter({ timetable, onSaved }: ReviewScreenProps) {
  const { t } = useTranslation();
  const saving = useSaveImport(timetable.id);
  const { valid, uncertain, invalid, duplicate } = countRows(timetable.rows);
  const surface = { paddingBottom: useBottomPadding(), borderColor: useColors().divider };
  const isAlreadySaved = valid + invalid === 0 && duplicate > 0;

  async function saveRows(): Promise<void> {
    const isConfirmed =
      uncertain === 0 ||
      (await requestConfirmation({
        title: t('timetable.review.uncertainTitle', { count: uncertain }),
        message: t('timetable.review.uncertainMessage'),
        confirmLabel: t('timetable.review.saveAnyway'),
        cancelLabel: t('timetable.review.checkFirst'),
      }));
    if (!isConfirmed) return;
    saving.mutate(undefined, {
      onSuccess: (result) => {
        void notificationAsync(NotificationFeedbackType.Success);
        onSaved(result);
      },
    });
  }

  return (
    <Column gap="sm" style={[styles.footer, surface]}>
      {(invalid > 0 || isAlreadySaved) && (
        <Text variant="subhead" color="textSecondary" isCentered>
          {t(isAlreadySaved ? 'timetable.review.alreadySaved' : 'timetable.review.invalidHint')}
        </Text>
      )}
      <OnlineButton
        icon="checkmark"
        label={valid > 0 ? t('timetable.review.save', { count: valid }) : t('common.save')}
        isDisabled={valid === 0}
        isLoading={saving.isPending}
        onPress={saveRows}
      />
    </Column>
  );
}

function MissingRowActions({ timetable }: { timetable: TimetableImport }) {
  const { t } = useTranslation();
  const isDisabled = !useIsOnline();
  return (
    <Section title={t('timetable.review.missing')}>
      <ListRow
        icon="add"
        title={t('timetable.form.addTitle')}
        isDisabled={isDisabled}
        onPress={() => openRowForm(timetable.id, randomUUID())}
      />
      <ListRow
        icon="crop"
        title={t('timetable.review.readAgain')}
        isDisabled={isDisabled}
        onPress={() => openCorners(timetable.id, 0)}
      />
    </Section>
  );
}

export function ReviewScreen({ timetable, onSaved }: ReviewScreenProps) {
  const { t } = useTranslation();
  const [isFiltered, setIsFiltered] = useState(false);
  const flaggedRows = timetable.rows.filter(needsAttention);
  const canFilter = flaggedRows.length > 0 && timetable.rows.length >= MIN_FILTERED_ROW_COUNT;
  const rows = canFilter && isFiltered ? flaggedRows : timetable.rows;
  const filterChoices = [
    { value: false, label: t('timetable.review.showAll', { total: timetable.rows.length }) },
    { value: true, label: t('timetable.review.showFlagged', { total: flaggedRows.length }) },
  ];

  return (
    <ScreenFrame title={t('timetable.review.title')}>
      <FlashList
        data={rows}
        CellRendererComponent={ListCell}
        extraData={timetable}
        keyExtractor={(row) => row.id}
        renderItem={({ item, index }) => (
          <GroupedRow itemKey={item.id} isFirst={index === 0} isLast={index === rows.length - 1}>
            <ReviewRow timetable={timetable} row={item} />
          </GroupedRow>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column gap="md" style={styles.section}>
            <ConnectionBanner />
            <ReviewHeader timetable={timetable} />
            {canFilter && (
              <ChoiceChips
                variant="segmented"
                label={t('timetable.review.filter')}
                choices={filterChoices}
                value={isFiltered}
                onChange={setIsFiltered}
              />
            )}
          </Column>
        }
        ListFooterComponent={
          <Column style={styles.section}>
            <MissingRowActions timetable={timetable} />
          </Column>
        }
      />
      <SaveFooter timetable={timetable} onSaved={onSaved} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  section: { paddingVertical: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1 },
});
