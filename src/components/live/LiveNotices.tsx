import { router } from 'expo-router';

import { MINUTE_MS } from '@core/time/site-time';

import { Banner } from '@/components/ui/Banner';
import { useBroadcastAction } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import type { Studio } from '@/hooks/useStudio';
import { useTranslation } from '@/hooks/useTranslation';
import { describeError } from '@/lib/i18n';
import { formatTimeLeft, type LiveSession, usesPhone } from '@/lib/live';
import { requestConfirmation } from '@/stores/confirmation';

const NOTICE_WINDOW_MS = 15 * MINUTE_MS;

function EndNotice({ session }: { session: LiveSession }) {
  const { t } = useTranslation();
  const { endedAt, endReason, startedAt, destinations } = session;
  const now = useNow();
  if (!endedAt || !endReason || now - Date.parse(endedAt) > NOTICE_WINDOW_MS) return null;
  const action = { label: t('live.viewRecording'), onPress: () => router.push('/recordings') };
  return (
    <Banner
      tone={endReason === 'stopped' ? 'success' : 'accent'}
      message={t(`live.ended.${endReason}`)}
      action={startedAt && destinations.includes('record') ? action : undefined}
    />
  );
}

export function IdleNotices({ studio }: { studio: Studio }) {
  const { t } = useTranslation();
  const { overview, overviewQuery, isOnline, isLocal } = studio;
  return (
    <>
      {isOnline && !overview && overviewQuery.error && (
        <Banner
          tone="danger"
          message={describeError(overviewQuery.error)}
          action={{ label: t('common.retry'), onPress: overviewQuery.refetch }}
        />
      )}
      {isOnline && !isLocal && <Banner icon="wifi" message={t('live.needsSiteWifi')} />}
      {overview?.channel.failure === 'consentExpired' && (
        <Banner message={t('live.channel.failures.consentExpired')} />
      )}
      {overview?.session && <EndNotice session={overview.session} />}
    </>
  );
}

function OtherPhoneNotice({ studio, session }: { studio: Studio; session: LiveSession }) {
  const { t } = useTranslation();
  const { mutate: takeOver } = useBroadcastAction('take-over');
  async function confirmTakeOver(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('live.takeOver.title'),
      message: t('live.takeOver.message', { name: session.userName }),
      confirmLabel: t('live.takeOver.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) takeOver(session.id);
  }
  const action = { label: t('live.takeOver.action'), onPress: confirmTakeOver };
  return (
    <Banner
      tone="primary"
      message={t('live.otherPhone', { name: session.userName })}
      action={studio.isLocal && usesPhone(session) ? action : undefined}
    />
  );
}

export function SessionNotices({ studio, session }: { studio: Studio; session: LiveSession }) {
  const { t } = useTranslation();
  const { mutate: extendBroadcast } = useBroadcastAction('extend');
  const { mutate: retryPlatform } = useBroadcastAction('retry-platform');
  const remainingMs = Date.parse(session.endsAt) - useNow();
  const { sourceFailure, platformFailure, hasSignal } = session;
  const isLive = session.status === 'live';
  const retryAction = { label: t('common.retry'), onPress: () => retryPlatform(session.id) };
  return (
    <>
      {!studio.isOwner && <OtherPhoneNotice studio={studio} session={session} />}
      {sourceFailure && (
        <Banner tone="danger" message={t(`live.sources.failures.${sourceFailure}`)} />
      )}
      {isLive && !hasSignal && !sourceFailure && <Banner message={t('live.reconnecting')} />}
      {session.platformState === 'failed' && (
        <Banner
          tone="danger"
          title={t('live.platformFailed')}
          message={t(`live.channel.failures.${platformFailure ?? 'unreachable'}`)}
          // The box retries an outage by itself.
          action={platformFailure && platformFailure !== 'unreachable' ? retryAction : undefined}
        />
      )}
      {session.recordState === 'failed' && <Banner tone="danger" message={t('live.diskLow')} />}
      {hasSignal && session.extraAudio !== 'none' && !session.hasExtraAudio && (
        <Banner message={t('live.sound.extraMissing')} />
      )}
      {isLive && remainingMs < NOTICE_WINDOW_MS && (
        <Banner
          icon="time"
          message={t('live.endsSoon', { time: formatTimeLeft(Math.max(0, remainingMs) / 1000) })}
          action={{ label: t('live.extend'), onPress: () => extendBroadcast(session.id) }}
        />
      )}
    </>
  );
}
