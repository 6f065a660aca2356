export { ImportFileScreen as default } from '@/components/prayer/ImportFileScreen';
