export { ProgrammeForm as default } from '@/components/programmes/ProgrammeForm';
