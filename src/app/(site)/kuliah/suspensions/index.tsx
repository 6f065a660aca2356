export { SuspensionListScreen as default } from '@/components/kuliah/SuspensionListScreen';
