import { useLocalSearchParams } from 'expo-router';

import { SourceForm } from '@/components/live/SourceForm';
import { SOURCE_KINDS } from '@/lib/live';

export default function NewSourceScreen() {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  return <SourceForm requestedKind={SOURCE_KINDS.find((name) => name === kind)} />;
}
