import { isFastingDay } from '@core/prayer/hijri';
import { getPrayerName } from '@core/prayer/names';
import { getSiteTime } from '@core/time/site-time';

import { useSite } from '../site';
import { AzanScreen } from './AzanScreen';
import { IqamahScreen } from './IqamahScreen';
import { KhutbahScreen } from './KhutbahScreen';
import { PrayerScreen } from './PrayerScreen';
import { getPhaseTitle } from './text';
import type { TvPrayerState } from './usePrayerState';

interface PhaseScreenProps {
  state: TvPrayerState;
  now: number;
}

/** Fills the stage during a full-screen phase, and is empty otherwise. */
export function PhaseScreen({ state, now }: PhaseScreenProps) {
  const { language, timeZone, formatTime } = useSite();
  const { phase, schedule } = state;
  const clockText = formatTime(getSiteTime(now, timeZone));
  if (phase.name === 'normal' || phase.name === 'pre_azan') return null;
  if (phase.name === 'khutbah') return <KhutbahScreen clockText={clockText} />;
  if (phase.name === 'prayer') {
    const title = getPhaseTitle(state, language);
    return <PrayerScreen title={title} clockText={clockText} elapsedMs={now - phase.startAt} />;
  }

  const { prayer } = phase;
  const prayerName = getPrayerName(prayer.label, language, schedule.isInternational);
  if (phase.name === 'azan') {
    const endsFast = prayer.key === 'maghrib' && isFastingDay(schedule, prayer.date);
    return <AzanScreen prayerName={prayerName} time={prayer.time} endsFast={endsFast} />;
  }
  return <IqamahScreen prayerName={prayerName} clockText={clockText} interval={phase} now={now} />;
}
