import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ConnectionQuality } from '@core/live/publisher';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/colors';
import { sizes, spacing } from '@/constants/theme';
import type { BroadcastDetails } from '@/hooks/useLive';
import type { Studio } from '@/hooks/useStudio';
import { useTranslation } from '@/hooks/useTranslation';
import type { LiveSession } from '@/lib/live';

import { DetailsSheet } from './DetailsSheet';
import { ElapsedTime } from './ElapsedTime';

// In the large size, a longer title would push the destinations off the screen.
const MAX_LARGE_TITLE_LENGTH = 30;
const QUALITY_COLORS: Record<ConnectionQuality, ColorName> = {
  good: 'success',
  fair: 'accentText',
  poor: 'danger',
  disconnected: 'danger',
};

interface LiveHeaderProps {
  studio: Studio;
  details: BroadcastDetails;
  onEdit: (details: BroadcastDetails) => void;
}

function StatusBadge({ session }: { session: LiveSession | undefined }) {
  const { t } = useTranslation();
  if (!session) return <Badge icon="ellipse-outline" label={t('live.status.idle')} />;
  if (session.status !== 'live') {
    const status = session.status === 'starting' ? 'starting' : 'stopping';
    return <Badge tone="accent" icon="time" label={t(`live.status.${status}`)} />;
  }
  if (!session.hasSignal) {
    return <Badge tone="accent" icon="pause" label={t('live.status.interrupted')} />;
  }
  return <Badge tone="urgent" icon="ellipse" label={t('live.status.live')} />;
}

function QualityIndicator({ quality }: { quality: ConnectionQuality }) {
  const { t } = useTranslation();
  return (
    <Row aria-live="polite" style={styles.shrinkable}>
      <Icon name="wifi" color={QUALITY_COLORS[quality]} />
      <Text variant="subhead" color="textSecondary" style={styles.shrinkable}>
        {t(`live.quality.${quality}`)}
      </Text>
    </Row>
  );
}

export function LiveHeader({ studio, details, onEdit }: LiveHeaderProps) {
  const { t } = useTranslation();
  const { session } = studio;
  const [isEditing, setIsEditing] = useState(false);
  const names = (
    <Column grows>
      <Text
        role="heading"
        variant={details.title.length > MAX_LARGE_TITLE_LENGTH ? 'headline' : 'title'}
      >
        {details.title}
      </Text>
      {details.speakerName ? (
        <Text variant="subhead" color="textSecondary">
          {details.speakerName}
        </Text>
      ) : null}
    </Column>
  );

  return (
    <Column style={styles.header}>
      <Row style={styles.statusRow}>
        <StatusBadge session={session} />
        {session?.status === 'live' && studio.isSending && (
          <QualityIndicator quality={studio.quality} />
        )}
        {!session && (
          <Button
            isCompact
            variant="plain"
            icon="film-outline"
            label={t('live.recordings.title')}
            onPress={() => router.push('/recordings')}
          />
        )}
      </Row>
      {session ? (
        <Row gap="md" style={styles.titleRow}>
          {names}
          {session.startedAt && <ElapsedTime since={session.startedAt} variant="titleLarge" />}
        </Row>
      ) : (
        <Touchable accessibilityHint={t('live.details.title')} onPress={() => setIsEditing(true)}>
          <Row gap="md">
            {names}
            <Icon name="create-outline" color="primary" size={24} />
          </Row>
        </Touchable>
      )}
      {isEditing && (
        <DetailsSheet details={details} onSave={onEdit} onClose={() => setIsEditing(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, marginTop: -spacing.xs },
  statusRow: {
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: spacing.xs,
    minHeight: sizes.touchTarget,
    justifyContent: 'space-between',
  },
  titleRow: { minHeight: sizes.touchTarget },
  shrinkable: { flexShrink: 1 },
});
