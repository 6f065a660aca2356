export { BoxHealthScreen as default } from '@/components/site/health/BoxHealthScreen';
