import type { Schemas } from '@core/api/types';
import { ANNOUNCEMENT_LABELS } from '@core/text/announcement-labels';

import { FittedBox } from '../components/FittedBox';
import styles from './AnnouncementSlide.module.css';

interface AnnouncementSlideProps {
  announcement: Schemas['AnnouncementResponse'];
}

export function AnnouncementSlide({ announcement }: AnnouncementSlideProps) {
  const { title, body, urgent, kind, lang } = announcement;
  const variant = kind === 'general' && urgent ? 'urgent' : kind;
  return (
    <article className={styles.slide} lang={lang} data-variant={variant}>
      <FittedBox>
        <p className={styles.label}>{ANNOUNCEMENT_LABELS[lang][variant]}</p>
        <h1 className={styles.title} dir="auto">
          {title}
        </h1>
        <p className={styles.body} dir="auto">
          {body}
        </p>
      </FittedBox>
    </article>
  );
}
