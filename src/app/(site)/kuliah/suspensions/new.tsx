export { SuspensionForm as default } from '@/components/kuliah/SuspensionForm';
