export { KuliahScreen as default } from '@/components/kuliah/KuliahScreen';
