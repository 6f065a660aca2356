import { memo } from 'react';

import type { Prayer } from '@core/prayer/types';

import { useBoardState } from '../../board/board-state';
import { getPathY, getSunX, HORIZON_Y, MARKER_XS, PATH_WIDTH } from './sun-path';
import styles from './SunPath.module.css';

const SAMPLE_STEP_PX = 8;
const STAR_COUNT = 36;

function buildPoints(fromX: number, toX: number): string {
  return Array.from({ length: Math.ceil((toX - fromX) / SAMPLE_STEP_PX) + 1 }, (_, index) => {
    const x = Math.min(toX, fromX + index * SAMPLE_STEP_PX);
    return `${x},${getPathY(x).toFixed(1)}`;
  }).join(' ');
}

function NightSky() {
  return (
    <g className={styles.night}>
      <path d="M1690,452a52,52 0 1 0 50,78a44,44 0 0 1 -50,-78Z" />
      {Array.from({ length: STAR_COUNT }, (_, index) => (
        // Residues of squares scatter the stars below the slide without a random source.
        <circle
          key={index}
          cx={(index * 487) % 1900}
          cy={510 + ((index ** 2 * 53) % 211)}
          r={1.6}
        />
      ))}
    </g>
  );
}

function Sun({ x }: { x: number }) {
  return (
    <g transform={`translate(${x} ${getPathY(x)})`}>
      <radialGradient id="sun-glow" className={styles.glow}>
        <stop offset={0.15} stopOpacity={0.6} />
        <stop offset={0.45} stopOpacity={0.16} />
        <stop offset={1} stopOpacity={0} />
      </radialGradient>
      <circle r={120} fill="url(#sun-glow)" />
      <circle r={28} className={styles.sun} />
    </g>
  );
}

const Drawing = memo(function Drawing({ sunX, nextKey }: { sunX: number; nextKey?: Prayer }) {
  const isSunUp = sunX > 0 && sunX < PATH_WIDTH;
  return (
    <svg className={styles.path} width={PATH_WIDTH} height={HORIZON_Y} aria-hidden>
      <NightSky />
      <polyline points={buildPoints(0, sunX)} />
      <polyline className={styles.remaining} points={buildPoints(sunX, PATH_WIDTH)} />
      {Object.entries(MARKER_XS).map(([key, x]) => (
        <circle
          key={key}
          className={key === nextKey ? styles.nextMarker : undefined}
          cx={x}
          cy={getPathY(x)}
          r={key === nextKey ? 15 : 9}
        />
      ))}
      {isSunUp && <Sun x={sunX} />}
    </svg>
  );
});

export function SunPath() {
  const { now, prayer } = useBoardState();
  const sunX = prayer.times ? Math.round(getSunX(prayer.times, now)) : 0;
  return <Drawing sunX={sunX} nextKey={prayer.next?.key} />;
}
