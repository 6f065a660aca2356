export { SpeakerForm as default } from '@/components/kuliah/SpeakerForm';
