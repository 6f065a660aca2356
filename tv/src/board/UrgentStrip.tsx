import type { Schemas } from '@core/api/types';
import { ANNOUNCEMENT_LABELS } from '@core/text/announcement-labels';

import { useCurrentAnnouncements } from '../hooks/display-queries';
import { useSite } from '../site';
import { useBoardState } from './board-state';
import styles from './Footer.module.css';
import { Ticker } from './Ticker';

export function useUrgentAnnouncements(): Schemas['AnnouncementResponse'][] {
  return useCurrentAnnouncements(useBoardState().now).filter(({ urgent }) => urgent);
}

/** Urgent announcements on one line, for when a slide may not interrupt the screen. */
export function UrgentStrip() {
  const { language } = useSite();
  const announcements = useUrgentAnnouncements();
  if (announcements.length === 0) return null;

  const variant = announcements.every(({ kind }) => kind === 'death') ? 'death' : 'urgent';
  const messages = announcements.map(({ title, body }) => (body ? `${title}: ${body}` : title));
  return (
    <div className={styles.strip} data-tone={variant} role="alert">
      <p className={styles.stripLabel}>{ANNOUNCEMENT_LABELS[language][variant]}</p>
      <Ticker messages={messages} isStillIfShort />
    </div>
  );
}
