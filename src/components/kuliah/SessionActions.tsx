import { type Href, router } from 'expo-router';

import { isTakingPlace } from '@core/schedule/session-time';
import type { KuliahSession } from '@core/schedule/types';

import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useIsOnline } from '@/hooks/useConnection';
import {
  type SessionChanges,
  useChangeSession,
  useDeleteFollowingSessions,
  useDeleteKuliahSession,
} from '@/hooks/useKuliah';
import { useTranslation } from '@/hooks/useTranslation';

interface SessionActionsProps {
  session: KuliahSession;
  onChangeSpeaker: () => void;
  onClose: () => void;
}

function ActionRow(props: ListRowProps) {
  return <ListRow isDisabled={!useIsOnline()} {...props} />;
}

export function SessionActions({ session, onChangeSpeaker, onClose }: SessionActionsProps) {
  const { t } = useTranslation();
  const changeSession = useChangeSession();
  const deleteSession = useDeleteKuliahSession();
  const deleteFollowing = useDeleteFollowingSessions();

  function setStatus(status: KuliahSession['status'], changes?: SessionChanges): void {
    changeSession({
      session,
      changes: { ...changes, status },
      message: t(`kuliah.changed.${status}`),
    });
    onClose();
  }

  function openScreen(href: Href): void {
    onClose();
    router.push(href);
  }

  function runDelete(deleteRecord: typeof deleteSession): void {
    void deleteRecord(session);
    onClose();
  }

  const ignoresSuspension = session.ignoresSuspension || session.isSuspended;
  return (
    <>
      <ConnectionBanner />
      <Section title={session.series ? t('kuliah.scope.single') : undefined}>
        {isTakingPlace(session) ? (
          <ActionRow
            icon="time"
            tone="accent"
            title={t('kuliah.actions.postpone')}
            isImmediate
            onPress={() => setStatus('postponed')}
          />
        ) : (
          <ActionRow
            icon="play"
            tone="success"
            title={t('kuliah.actions.resume')}
            isImmediate
            onPress={() => setStatus('scheduled', { ignoresSuspension })}
          />
        )}
        {session.status === 'postponed' && (
          <ActionRow
            icon="calendar"
            title={t('kuliah.actions.reschedule')}
            onPress={() => openScreen(`/kuliah/${session.id}/replacement`)}
          />
        )}
        {session.status !== 'cancelled' && !session.isSuspended && (
          <ActionRow
            icon="close-circle"
            tone="danger"
            title={t('kuliah.actions.cancel')}
            isImmediate
            onPress={() => setStatus('cancelled')}
          />
        )}
      </Section>
      <Section>
        <ActionRow
          icon="swap-horizontal"
          title={t('kuliah.actions.changeSpeaker')}
          onPress={onChangeSpeaker}
        />
        <ActionRow
          icon="create"
          title={t('kuliah.actions.edit')}
          onPress={() => openScreen(`/kuliah/${session.id}`)}
        />
        <ActionRow
          isDestructive
          icon="trash"
          title={t(session.series ? 'kuliah.actions.deleteSingle' : 'common.delete')}
          onPress={() => runDelete(deleteSession)}
        />
        {session.series && (
          <ActionRow
            isDestructive
            icon="trash"
            title={t('kuliah.actions.deleteFollowing')}
            onPress={() => runDelete(deleteFollowing)}
          />
        )}
      </Section>
    </>
  );
}
