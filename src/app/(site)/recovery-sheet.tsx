export { RecoverySheetScreen as default } from '@/components/site/backups/RecoverySheetScreen';
