export { CardListScreen as default } from '@/components/cards/CardListScreen';
