import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { type BroadcastDetails, useBroadcastAction, useStartBroadcast } from '@/hooks/useLive';
import type { Studio } from '@/hooks/useStudio';
import { useTranslation } from '@/hooks/useTranslation';
import type { LiveSession } from '@/lib/live';
import { requestConfirmation } from '@/stores/confirmation';

import { ShareSheet } from './ShareSheet';

interface BroadcastButtonsProps {
  studio: Studio;
  details: BroadcastDetails;
  onStart: () => void;
}

function SessionButtons({ session }: { session: LiveSession }) {
  const { t } = useTranslation();
  const stop = useBroadcastAction('stop');
  const [isSharing, setIsSharing] = useState(false);

  async function confirmStop(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('live.stop.title'),
      message: t('live.stop.message'),
      confirmLabel: t('live.stop.confirm'),
      cancelLabel: t('live.stop.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) stop.mutate(session.id);
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="share-social"
          label={t('live.share.action')}
          isDisabled={session.status !== 'live'}
          onPress={() => setIsSharing(true)}
        />
        <OnlineButton
          variant="destructive"
          icon="stop"
          label={t('live.stop.action')}
          isLoading={stop.isPending || session.status === 'stopping'}
          onPress={confirmStop}
        />
      </ButtonRow>
      {isSharing && <ShareSheet session={session} onClose={() => setIsSharing(false)} />}
    </>
  );
}

export function BroadcastButtons({ studio, details, onStart }: BroadcastButtonsProps) {
  const { t } = useTranslation();
  const start = useStartBroadcast();
  const { session, setup, overview, capture } = studio;
  if (session) return <SessionButtons session={session} />;

  const isSourceReady = !studio.isSending || capture.status === 'open';
  const canStart = studio.isLocal && overview && isSourceReady && setup.destinations.length > 0;
  return (
    <Button
      variant="destructive"
      icon="radio-outline"
      label={t('live.start')}
      isDisabled={!canStart}
      isLoading={start.isPending}
      onPress={() => start.mutate({ ...setup, ...details }, { onSuccess: onStart })}
    />
  );
}
