import { ANNOUNCEMENT_LABELS } from '@core/text/announcement-labels';

import { SlideLine, SlideMockup } from '@/components/display/SlideMockup';
import type { Announcement } from '@/hooks/useAnnouncements';
import { useTranslation } from '@/hooks/useTranslation';

const BACKGROUNDS = {
  general: 'heroControl',
  urgent: 'dangerFill',
  death: 'screenBackground',
} as const;

type AnnouncementPreviewProps = Pick<Announcement, 'title' | 'body' | 'urgent' | 'kind' | 'lang'>;

export function AnnouncementPreview({ title, body, urgent, kind, lang }: AnnouncementPreviewProps) {
  const { t } = useTranslation();
  const variant = kind === 'general' && urgent ? 'urgent' : kind;
  return (
    <SlideMockup background={BACKGROUNDS[variant]}>
      <SlideLine
        text={ANNOUNCEMENT_LABELS[lang][variant]}
        variant="eyebrow"
        color={variant === 'urgent' ? 'onHero' : 'heroAccent'}
      />
      <SlideLine text={title || t('announcements.titlePlaceholder')} variant="title" />
      <SlideLine text={body} variant="caption" numberOfLines={5} />
    </SlideMockup>
  );
}
