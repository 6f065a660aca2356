export { PreviewScreen as default } from '@/components/home/PreviewScreen';
