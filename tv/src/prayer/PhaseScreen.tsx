import { isFastingDay } from '@core/prayer/hijri';
import { getSiteTime } from '@core/time/site-time';

import { useBoardState } from '../board/board-state';
import { usePrayerName } from '../board/usePrayerName';
import { useSite } from '../site';
import { AzanScreen } from './AzanScreen';
import { IqamahScreen } from './IqamahScreen';
import { KhutbahScreen } from './KhutbahScreen';
import { getPhaseTitle } from './phase-title';
import { PrayerScreen } from './PrayerScreen';

/** Fills the stage during a full-screen phase, and is empty otherwise. */
export function PhaseScreen() {
  const { language, timeZone, formatTime } = useSite();
  const { now, prayer: state } = useBoardState();
  const getName = usePrayerName();
  const { phase, schedule } = state;
  const clockText = formatTime(getSiteTime(now, timeZone));
  if (phase.name === 'normal' || phase.name === 'pre_azan') return null;
  if (phase.name === 'khutbah') return <KhutbahScreen clockText={clockText} />;
  if (phase.name === 'prayer') {
    const title = getPhaseTitle(state, language);
    return <PrayerScreen title={title} clockText={clockText} elapsedMs={now - phase.startAt} />;
  }

  const { prayer } = phase;
  const prayerName = getName(prayer.label);
  if (phase.name === 'azan') {
    const endsFast = prayer.key === 'maghrib' && isFastingDay(schedule, prayer.date);
    return <AzanScreen prayerName={prayerName} time={prayer.time} endsFast={endsFast} />;
  }
  return <IqamahScreen prayerName={prayerName} clockText={clockText} interval={phase} now={now} />;
}
