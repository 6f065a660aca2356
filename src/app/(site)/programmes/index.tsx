export { ProgrammeListScreen as default } from '@/components/programmes/ProgrammeListScreen';
