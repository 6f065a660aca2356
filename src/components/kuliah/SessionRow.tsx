import { isTakingPlace } from '@core/schedule/session-time';
import type { KuliahSession } from '@core/schedule/types';

import { ActivityRow } from '@/components/schedule/ActivityRow';
import { DateBadge } from '@/components/schedule/DateBadge';
import { useActivityLabels } from '@/hooks/useActivityLabels';

import { SessionStatusBadge } from './SessionStatusBadge';

interface SessionRowProps {
  session: KuliahSession;
  today: string;
  onPress: () => void;
}

export function SessionRow({ session, today, onPress }: SessionRowProps) {
  const { getSessionTitle, formatStart } = useActivityLabels();
  const isMuted = session.date < today || !isTakingPlace(session);
  const activeTone = session.date === today ? 'solid' : 'primary';
  return (
    <ActivityRow
      leading={<DateBadge date={session.date} tone={isMuted ? 'neutral' : activeTone} />}
      title={getSessionTitle(session)}
      details={[session.speaker?.name, formatStart(session.afterPrayer, session.startTime)]}
      badge={!isTakingPlace(session) && <SessionStatusBadge session={session} />}
      isMuted={isMuted}
      onPress={onPress}
    />
  );
}
