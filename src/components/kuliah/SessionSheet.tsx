import { useState } from 'react';

import { isTakingPlace } from '@core/schedule/session-time';
import type { KuliahSession } from '@core/schedule/types';
import { formatDate, formatTimeOfDay } from '@core/time/format';

import { Column, Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useActivityLabels } from '@/hooks/useActivityLabels';
import { usePermission } from '@/hooks/useSession';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/lib/activities';
import { describeRepeat } from '@/lib/kuliah-form';

import { ChangeSpeakerSheet } from './ChangeSpeakerSheet';
import { SessionActions } from './SessionActions';
import { SessionStatusBadge } from './SessionStatusBadge';
import { SpeakerAvatar } from './SpeakerAvatar';

interface SessionSheetProps {
  session: KuliahSession;
  onClose: () => void;
}

/** A session's details and, for an editor, the changes that need no form. */
export function SessionSheet({ session, onClose }: SessionSheetProps) {
  const { t, language } = useTranslation();
  const { getSessionTitle, formatStart } = useActivityLabels();
  const canEdit = usePermission('editContent');
  const [isChangingSpeaker, setIsChangingSpeaker] = useState(false);
  if (isChangingSpeaker) return <ChangeSpeakerSheet session={session} onClose={onClose} />;

  const { speaker, kitab, series, endTime } = session;
  const start = formatStart(session.afterPrayer, session.startTime);
  const details = [
    joinDetails(
      formatDate(session.date, 'weekdayDayMonth', language),
      endTime ? `${start} – ${formatTimeOfDay(endTime, language)}` : start,
    ),
    kitab && `${t('kuliah.fields.kitabId')}: ${kitab.title}`,
    series && describeRepeat(series.repeat, series.date, language),
  ];

  return (
    <Sheet title={getSessionTitle(session)} onClose={onClose}>
      <Row gap="md" align="flex-start">
        <SpeakerAvatar speaker={speaker} />
        <Column grows gap="xs" align="flex-start">
          <Text variant="headline">{speaker?.name ?? t('kuliah.speakers.none')}</Text>
          <Text variant="subhead" color="textSecondary">
            {details.filter(Boolean).join('\n')}
          </Text>
          {!isTakingPlace(session) && <SessionStatusBadge session={session} />}
        </Column>
      </Row>
      {canEdit && (
        <SessionActions
          session={session}
          onChangeSpeaker={() => setIsChangingSpeaker(true)}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}
