import { StyleSheet, View } from 'react-native';

import { ANNOUNCEMENT_LABELS } from '@core/text/announcement-labels';
import { getTextDirection } from '@core/text/direction';

import { TvMockup } from '@/components/display/TvMockup';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import type { Announcement } from '@/hooks/useAnnouncements';
import { useColors } from '@/hooks/useColors';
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
  const backgroundColor = useColors()[BACKGROUNDS[variant]];
  return (
    <TvMockup>
      <View style={[styles.slide, { backgroundColor }]}>
        <Text isCentered variant="eyebrow" color={variant === 'urgent' ? 'onHero' : 'heroAccent'}>
          {ANNOUNCEMENT_LABELS[lang][variant]}
        </Text>
        <Text
          isCentered
          variant="title"
          color="onHero"
          numberOfLines={3}
          style={{ writingDirection: getTextDirection(title) }}
        >
          {title || t('announcements.titlePlaceholder')}
        </Text>
        {body !== '' && (
          <Text
            isCentered
            variant="caption"
            color="onHero"
            numberOfLines={5}
            style={{ writingDirection: getTextDirection(body) }}
          >
            {body}
          </Text>
        )}
      </View>
    </TvMockup>
  );
}

const styles = StyleSheet.create({
  slide: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.sm,
  },
});
