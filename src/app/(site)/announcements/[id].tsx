import { AnnouncementForm } from '@/components/announcements/AnnouncementForm';
import { createEditScreen } from '@/components/records/createEditScreen';
import { useAnnouncement } from '@/hooks/useAnnouncements';

export default createEditScreen('announcements.edit', useAnnouncement, (announcement) => (
  <AnnouncementForm announcement={announcement} />
));
