import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { QueryState } from '@/components/ui/QueryView';
import { useTranslation } from '@/hooks/useTranslation';
import type { TranslationKey } from '@/lib/translator';

import { RecordLoader } from './RecordLoader';

/** Returns the screen of an [id] route, which loads the record and then renders its form. */
export function createEditScreen<Item>(
  loadingTitle: TranslationKey,
  useRecord: (id: string) => QueryState<Item>,
  renderForm: (record: Item) => ReactNode,
) {
  return function EditScreen() {
    const { t } = useTranslation();
    const { id } = useLocalSearchParams<{ id: string }>();
    return (
      <RecordLoader title={t(loadingTitle)} query={useRecord(id)}>
        {renderForm}
      </RecordLoader>
    );
  };
}
