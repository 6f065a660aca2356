import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@core/api/types';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Hint } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { showErrorToast } from '@/hooks/useApi';
import { useLiveStatus } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';
import { appendLink, getShareText } from '@/lib/live';
import { getServices } from '@/services';

import { ElapsedTime } from './ElapsedTime';

function BroadcastSummary({ session }: { session: Schemas['LiveSummary'] }) {
  const { t } = useTranslation();
  const { platformUrl, speakerName, startedAt } = session;
  const message = appendLink(getShareText(session, useSession().box.name), platformUrl);
  return (
    <>
      <Card style={styles.card}>
        <Badge tone="urgent" icon="ellipse" label={t('live.status.live')} />
        <Text variant="title" isCentered>
          {session.title}
        </Text>
        {speakerName ? (
          <Text color="textSecondary" isCentered>
            {speakerName}
          </Text>
        ) : null}
        {startedAt && <ElapsedTime since={startedAt} variant="display" />}
      </Card>
      {platformUrl ? (
        <>
          <Button
            icon="logo-youtube"
            label={t('live.watchOnYoutube')}
            onPress={() => Linking.openURL(platformUrl).catch(showErrorToast)}
          />
          <Button
            variant="secondary"
            icon="share-social"
            label={t('live.share.link')}
            onPress={() => getServices().messageSharing.shareMessage(message).catch(showErrorToast)}
          />
        </>
      ) : (
        <>
          <Hint>{t('live.share.noLink')}</Hint>
          <Button
            variant="secondary"
            icon="tv"
            label={t('live.viewTv')}
            onPress={() => router.push('/preview')}
          />
        </>
      )}
    </>
  );
}

/** Where the live notice leads, for every role. */
export function LiveNowScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('live.title')}>
      <QueryView query={useLiveStatus()}>
        {({ status, session }) =>
          status === 'live' && session ? (
            <BroadcastSummary session={session} />
          ) : (
            <EmptyState
              icon="videocam"
              title={t('live.noBroadcastTitle')}
              message={t('live.noBroadcastMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.xl },
});
