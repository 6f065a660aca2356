export { PosterListScreen as default } from '@/components/posters/PosterListScreen';
