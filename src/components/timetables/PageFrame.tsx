import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@core/api/types';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { ScreenFrame, useBottomPadding } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import type { TimetableImport } from '@/lib/timetable';

import { ImportLoader } from './ImportLoader';

export interface PageProps {
  timetable: TimetableImport;
  pageIndex: number;
  image: Schemas['TimetablePageImage'];
}

/** A screen that shows one original page at a time, starting at the route's page parameter. */
export function PageFrame({
  title,
  children,
}: {
  title: string;
  children: (page: PageProps) => ReactNode;
}) {
  const { t } = useTranslation();
  const { page } = useLocalSearchParams<{ page?: string }>();
  const [pageIndex, setPageIndex] = useState(Number(page ?? 0));
  const paddingBottom = useBottomPadding();

  function renderPage(timetable: TimetableImport) {
    const image = timetable.pages[pageIndex]?.original;
    const choices = timetable.pages.map((_, index) => ({
      value: index,
      label: t('timetable.picture.page', { number: index + 1 }),
    }));
    return (
      <ScreenFrame title={title}>
        <Column grows gap="md" style={[styles.content, { paddingBottom }]}>
          {choices.length > 1 && (
            <ChoiceChips
              label={t('timetable.picture.pages')}
              choices={choices}
              value={pageIndex}
              onChange={setPageIndex}
            />
          )}
          {image ? (
            children({ timetable, pageIndex, image })
          ) : (
            <EmptyState
              icon="image"
              title={t('timetable.picture.missingTitle')}
              message={t('timetable.picture.missingMessage')}
            />
          )}
        </Column>
      </ScreenFrame>
    );
  }

  return <ImportLoader>{renderPage}</ImportLoader>;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
