export { AnnouncementListScreen as default } from '@/components/announcements/AnnouncementListScreen';
