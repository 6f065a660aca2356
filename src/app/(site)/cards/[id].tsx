import { CardForm } from '@/components/cards/CardForm';
import { createEditScreen } from '@/components/records/createEditScreen';
import { useCard } from '@/hooks/useCards';

export default createEditScreen('content.cards.edit', useCard, (card) => <CardForm card={card} />);
