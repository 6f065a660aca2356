import { useRef, useState } from 'react';

import { useMeasurement } from '../components/fitting';
import { Star } from '../components/Star';
import styles from './Ticker.module.css';
import { groupByDirection, type TickerRun } from './ticker-runs';

const SPEED_PX_PER_SECOND = 110;

interface TickerLineProps {
  run: TickerRun;
  isStillIfShort: boolean;
  /** Called once the line has scrolled out. Without it, the line repeats without a gap. */
  onEnd?: () => void;
}

function TickerLine({ run, isStillIfShort, onEnd }: TickerLineProps) {
  const copyRef = useRef<HTMLParagraphElement>(null);
  const [widths, setWidths] = useState({ line: 0, viewport: 0 });
  useMeasurement(() => {
    const copy = copyRef.current!;
    setWidths({ line: copy.offsetWidth, viewport: copy.parentElement!.clientWidth });
  }, run.messages.join());

  const isStill = isStillIfShort && !onEnd && widths.line <= widths.viewport;
  const motion = isStill ? 'still' : onEnd ? 'once' : 'loop';
  const style = { animationDuration: `${widths.line / SPEED_PX_PER_SECOND}s` };
  const items = run.messages.map((message, index) => (
    <span key={index}>
      <Star size={24} />
      <bdi>{message}</bdi>
    </span>
  ));
  return (
    <div className={styles.ticker} role="marquee" dir={run.direction} data-motion={motion}>
      <p ref={copyRef} style={style} onAnimationEnd={onEnd}>
        {items}
      </p>
      {motion === 'loop' && (
        <p style={style} aria-hidden>
          {items}
        </p>
      )}
    </div>
  );
}

interface TickerProps {
  messages: string[];
  isStillIfShort?: boolean;
}

/** Scrolls each message in its own reading direction. */
export function Ticker({ messages, isStillIfShort = false }: TickerProps) {
  const [passCount, setPassCount] = useState(0);
  const runs = groupByDirection(messages);
  const run = runs[passCount % runs.length];
  if (!run) return null;
  return (
    <TickerLine
      key={`${runs.length} ${run.messages.join()}`}
      run={run}
      isStillIfShort={isStillIfShort}
      onEnd={runs.length > 1 ? () => setPassCount(passCount + 1) : undefined}
    />
  );
}
