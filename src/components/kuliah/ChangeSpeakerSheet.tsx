import { useState } from 'react';

import type { KuliahSession } from '@core/schedule/types';

import { type SeriesScope, useChangeSession } from '@/hooks/useKuliah';
import { useTranslation } from '@/hooks/useTranslation';

import { SpeakerPickerSheet } from './ReferencePickers';
import { ScopeChips } from './ScopeChips';

interface ChangeSpeakerSheetProps {
  session: KuliahSession;
  onClose: () => void;
}

export function ChangeSpeakerSheet({ session, onClose }: ChangeSpeakerSheetProps) {
  const { t } = useTranslation();
  const changeSession = useChangeSession();
  const [scope, setScope] = useState<SeriesScope>('single');

  function changeSpeaker(speakerId: string | null): void {
    if (scope === 'single' && speakerId === session.speakerId) return;
    changeSession({ session, changes: { speakerId }, scope, message: t('kuliah.changed.speaker') });
  }

  return (
    <SpeakerPickerSheet value={session.speakerId} onChange={changeSpeaker} onClose={onClose}>
      {session.series && <ScopeChips value={scope} onChange={setScope} />}
    </SpeakerPickerSheet>
  );
}
