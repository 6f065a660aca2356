export { SourceListScreen as default } from '@/components/live/SourceListScreen';
