import type { Language } from '../api/types';

export type AnnouncementVariant = 'general' | 'urgent' | 'death';

/** The label above an announcement on the TV and in the form's preview. */
export const ANNOUNCEMENT_LABELS: Record<Language, Record<AnnouncementVariant, string>> = {
  ms: { general: 'Pengumuman', urgent: 'Segera', death: 'Berita kematian' },
  en: { general: 'Announcement', urgent: 'Urgent', death: 'Death notice' },
  ar: { general: 'إعلان', urgent: 'عاجل', death: 'إعلان وفاة' },
};
