export { AnnouncementForm as default } from '@/components/announcements/AnnouncementForm';
