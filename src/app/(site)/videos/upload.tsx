export { VideoUploadForm as default } from '@/components/videos/VideoUploadForm';
