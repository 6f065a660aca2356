export { PhotoViewerScreen as default } from '@/components/finance/photos/PhotoViewerScreen';
