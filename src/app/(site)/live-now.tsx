export { LiveNowScreen as default } from '@/components/live/LiveNowScreen';
