export { TvListScreen as default } from '@/components/site/tvs/TvListScreen';
