import type { Schemas } from '@core/api/types';
import { ANNOUNCEMENT_LABELS, type AnnouncementVariant } from '@core/text/announcement-labels';
import { getTextDirection } from '@core/text/direction';

import { useBoardState } from '../../board/board-state';
import { useCurrentAnnouncements } from '../../hooks/display-queries';
import type { Slide } from '../../rotation/types';
import { HeroSlide } from '../parts/HeroSlide';
import { Text } from '../parts/Text';

type Announcement = Schemas['AnnouncementResponse'];

function getVariant({ kind, urgent }: Announcement): AnnouncementVariant {
  return kind === 'general' && urgent ? 'urgent' : kind;
}

function AnnouncementSlide({ announcement }: { announcement: Announcement }) {
  const { title, body, lang } = announcement;
  const variant = getVariant(announcement);
  const eyebrow = ANNOUNCEMENT_LABELS[lang][variant];
  return (
    <div lang={lang} dir={getTextDirection(title)} style={{ height: '100%' }}>
      <HeroSlide eyebrow={eyebrow} title={title} isUrgent={variant === 'urgent'}>
        {/* Empty lines would use up pages. */}
        <Text variant="body">{body.replace(/\s*\n\s*\n\s*/g, '\n\n')}</Text>
      </HeroSlide>
    </div>
  );
}

export function useAnnouncementSlides(): Slide[] {
  return useCurrentAnnouncements(useBoardState().now).map((announcement) => {
    const variant = getVariant(announcement);
    return {
      key: `${announcement.id}:${announcement.version}`,
      title: announcement.title,
      isUrgent: announcement.urgent,
      tone: variant === 'general' ? 'default' : variant,
      content: <AnnouncementSlide announcement={announcement} />,
    };
  });
}
