export { CloudScreen as default } from '@/components/site/cloud/CloudScreen';
