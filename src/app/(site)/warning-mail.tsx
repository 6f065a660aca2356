export { WarningMailScreen as default } from '@/components/site/health/WarningMailScreen';
