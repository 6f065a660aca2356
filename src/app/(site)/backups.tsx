export { BackupScreen as default } from '@/components/site/backups/BackupScreen';
