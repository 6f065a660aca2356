import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { getScheduleStatus } from '@core/time/schedule';

import { ScheduleRow } from '@/components/records/ScheduleRow';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import type { Announcement } from '@/hooks/useAnnouncements';
import { useColors } from '@/hooks/useColors';
import { useTimeContext } from '@/hooks/useNow';
import { useTranslation } from '@/hooks/useTranslation';
import { describeSchedule } from '@/lib/schedule';

export function AnnouncementRow({ announcement }: { announcement: Announcement }) {
  const { t } = useTranslation();
  const colors = useColors();
  const context = useTimeContext();
  const openForm = () => router.push(`/announcements/${announcement.id}`);
  if (!announcement.urgent || getScheduleStatus(announcement, context.now) === 'ended') {
    return <ScheduleRow title={announcement.title} schedule={announcement} onPress={openForm} />;
  }
  return (
    <Touchable
      onPress={openForm}
      style={[styles.urgent, { backgroundColor: colors.dangerContainer }]}
    >
      <Row style={styles.header}>
        <Badge tone="urgent" icon="alert-circle" label={t('announcements.fields.urgent')} />
        <Text variant="label" color="danger">
          {describeSchedule(announcement, context)}
        </Text>
      </Row>
      <Row>
        <Column grows>
          <Text variant="headline">{announcement.title}</Text>
          {announcement.body !== '' && (
            <Text variant="subhead" color="textSecondary" numberOfLines={2}>
              {announcement.body}
            </Text>
          )}
        </Column>
        <Icon name="chevron-forward" color="textSecondary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  urgent: { gap: spacing.sm, padding: spacing.md },
  header: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
