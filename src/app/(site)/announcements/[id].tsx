export { EditAnnouncementScreen as default } from '@/components/announcements/EditAnnouncementScreen';
