import { RecordListScreen } from '@/components/records/RecordListScreen';
import { SlideOffBanner } from '@/components/records/SlideOffBanner';
import { useVisibilitySections } from '@/components/records/useVisibilitySections';
import { useCards, useDeleteCard } from '@/hooks/useCards';
import { useTranslation } from '@/hooks/useTranslation';

import { CardRow } from './CardRow';

export function CardListScreen() {
  const { t } = useTranslation();
  const cards = useCards();
  return (
    <RecordListScreen
      title={t('content.cards.title')}
      query={cards}
      sections={useVisibilitySections(cards.data, 'cards')}
      renderRow={(card) => <CardRow card={card} />}
      header={<SlideOffBanner kind="cards" />}
      permission="editContent"
      addHref="/cards/new"
      onDelete={useDeleteCard()}
      empty={{
        icon: 'albums',
        title: t('content.cards.emptyTitle'),
        message: t('content.cards.emptyMessage'),
        actionLabel: t('content.cards.addFirst'),
      }}
    />
  );
}
