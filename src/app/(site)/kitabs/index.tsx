export { KitabListScreen as default } from '@/components/kuliah/KitabListScreen';
