import { useLocalSearchParams } from 'expo-router';

import { createEditScreen } from '@/components/records/createEditScreen';
import { RecordLoader } from '@/components/records/RecordLoader';
import { type Entry, useEntry, useOverview } from '@/hooks/useFinance';
import { useTranslation } from '@/hooks/useTranslation';

import { EntryForm } from './EntryForm';

function EntryFormLoader({ entry, fundId }: { entry?: Entry; fundId?: string }) {
  const title = useTranslation().t(entry ? 'finance.entry.edit' : 'finance.entry.new');
  return (
    <RecordLoader title={title} query={useOverview()}>
      {(overview) => <EntryForm title={title} overview={overview} entry={entry} fundId={fundId} />}
    </RecordLoader>
  );
}

export function NewEntryScreen() {
  const { fundId } = useLocalSearchParams<{ fundId?: string }>();
  return <EntryFormLoader fundId={fundId} />;
}

export const EditEntryScreen = createEditScreen('finance.entry.edit', useEntry, (entry) => (
  <EntryFormLoader entry={entry} />
));
