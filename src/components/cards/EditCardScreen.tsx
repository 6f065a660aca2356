import { useLocalSearchParams } from 'expo-router';

import { RecordLoader } from '@/components/records/RecordLoader';
import { useCard } from '@/hooks/useCards';
import { useTranslation } from '@/hooks/useTranslation';

import { CardForm } from './CardForm';

export function EditCardScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader title={t('content.cards.edit')} query={useCard(id)}>
      {(card) => <CardForm card={card} />}
    </RecordLoader>
  );
}
