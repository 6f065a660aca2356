import type { announcements as source } from '../ms/announcements';
import type { Translation } from '../types';

export const announcements: Translation<typeof source> = {
  title: 'Announcements',
  new: 'New announcement',
  edit: 'Announcement',
  publish: 'Show on the TV',
  addFirst: 'Add first announcement',
  emptyTitle: 'No announcements yet',
  emptyMessage: 'Write a notice for the congregation. It appears on the TV at once.',
  titlePlaceholder: 'Announcement title',
  urgentHint: 'Shown first and highlighted',
  urgentCount: '%{total} urgent',
  showingCaption: 'Showing now',
  urgentNotice: 'Urgent: %{title}',
  deleted: 'Announcement deleted',
  saved: {
    showing: 'The announcement is on the TV',
    scheduled: 'Announcement scheduled',
    ended: 'Saved, but its period has ended',
  },
  death: {
    name: 'Name of the deceased',
    gender: 'Gender',
    funeralPrayer: 'Funeral prayer (optional)',
    funeralPlaceholder: 'Example: After Dhuhr',
    funeralLine: 'Funeral prayer: %{details}',
    apply: 'Use this text',
    male: {
      label: 'Male',
      notice: 'He has returned to the mercy of Allah.',
      prayer: 'May Allah have mercy on him.',
    },
    female: {
      label: 'Female',
      notice: 'She has returned to the mercy of Allah.',
      prayer: 'May Allah have mercy on her.',
    },
  },
  entities: {
    Announcement: 'the announcement',
  },
  fields: {
    title: 'Title',
    body: 'Details',
    urgent: 'Urgent',
    lang: 'Language',
    kind: 'Kind',
  },
  values: {
    general: 'General',
    death: 'Death notice',
  },
};
