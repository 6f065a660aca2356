export { EditCardScreen as default } from '@/components/cards/EditCardScreen';
