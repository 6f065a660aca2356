export { PosterForm as default } from '@/components/posters/PosterForm';
