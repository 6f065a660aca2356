import { useEffect } from 'react';

import { isFullScreenPhase } from '@core/prayer/phase';

import { isReloadRequired } from '../api/synchronization';
import { usePreviewCapture } from '../hooks/usePreviewCapture';
import { LiveFeed } from '../live/LiveFeed';
import { type Feed, useLiveFeed } from '../live/useLiveFeed';
import { getPhaseTitle } from '../prayer/phase-title';
import { PhaseScreen } from '../prayer/PhaseScreen';
import { usePrayerSounds } from '../prayer/usePrayerSounds';
import { Slideshow } from '../rotation/Slideshow';
import { useSite } from '../site';
import styles from './Board.module.css';
import { useBoardState } from './board-state';
import { MediaScreen } from './MediaScreen';
import { StatusChip } from './StatusChip';
import { UrgentStrip, useUrgentAnnouncements } from './UrgentStrip';

function PhaseView() {
  const { language } = useSite();
  const { prayer } = useBoardState();
  const hasStrip = useUrgentAnnouncements().length > 0 && prayer.phase.name === 'iqamah_countdown';
  usePreviewCapture(getPhaseTitle(prayer, language), String(hasStrip));
  return (
    <>
      <PhaseScreen />
      {hasStrip && (
        <footer className={styles.strip}>
          <UrgentStrip />
        </footer>
      )}
    </>
  );
}

function LiveView({ feed }: { feed: Feed }) {
  const { phase } = useBoardState().prayer;
  const hasStrip = useUrgentAnnouncements().length > 0 && phase.name !== 'khutbah';
  usePreviewCapture(feed.title, String(hasStrip));
  return (
    <MediaScreen caption={hasStrip ? <UrgentStrip /> : <StatusChip />}>
      <LiveFeed feed={feed} />
    </MediaScreen>
  );
}

/** Shows the first that applies: a prayer phase, the live feed, the slides. */
export function Board() {
  const { now, prayer } = useBoardState();
  const { phase } = prayer;
  const feed = useLiveFeed(!isFullScreenPhase(phase) || phase.name === 'khutbah');
  usePrayerSounds(prayer, now);

  const canReload = phase.name === 'normal' && !feed;
  useEffect(() => {
    if (canReload && isReloadRequired()) location.reload();
  }, [canReload, now]);

  if (feed) return <LiveView feed={feed} />;
  // Slideshow unmounts, which stops a video and makes an urgent slide the first after the prayer.
  return isFullScreenPhase(phase) ? <PhaseView /> : <Slideshow />;
}
