export { VideoLinkForm as default } from '@/components/videos/VideoLinkForm';
