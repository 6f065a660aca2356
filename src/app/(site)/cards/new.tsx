export { CardForm as default } from '@/components/cards/CardForm';
