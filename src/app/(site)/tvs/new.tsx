export { NewTvScreen as default } from '@/components/site/tvs/NewTvScreen';
