export { VideoListScreen as default } from '@/components/videos/VideoListScreen';
