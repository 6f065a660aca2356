export { SpeakerListScreen as default } from '@/components/kuliah/SpeakerListScreen';
