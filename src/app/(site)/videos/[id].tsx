export { EditVideoScreen as default } from '@/components/videos/EditVideoScreen';
