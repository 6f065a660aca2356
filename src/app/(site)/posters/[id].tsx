export { EditPosterScreen as default } from '@/components/posters/EditPosterScreen';
