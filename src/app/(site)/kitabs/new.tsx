export { KitabForm as default } from '@/components/kuliah/KitabForm';
