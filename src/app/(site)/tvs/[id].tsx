export { EditTvScreen as default } from '@/components/site/tvs/EditTvScreen';
