import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RecordLoader } from '@/components/records/RecordLoader';
import { useTimetableImport } from '@/hooks/useTimetableImport';
import { useTranslation } from '@/hooks/useTranslation';
import type { TimetableImport } from '@/lib/timetable';

/** Loads the import that the route's id parameter names. */
export function ImportLoader({
  children,
}: {
  children: (timetable: TimetableImport) => ReactNode;
}) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader title={t('timetable.title')} query={useTimetableImport(id)}>
      {children}
    </RecordLoader>
  );
}
