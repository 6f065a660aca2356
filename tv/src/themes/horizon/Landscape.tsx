import { memo } from 'react';

import styles from './Sky.module.css';

const FROND_ANGLES = [-168, -140, -108, -72, -40, -12, 18, 160];
const WINDOW_XS = [-64, -32, 0, 32, 64];
const ONION_DOME =
  'M-44,0C-64,-34 -48,-62 -22,-80C-10,-88 -3,-96 0,-106C3,-96 10,-88 22,-80C48,-62 64,-34 44,0Z';

function Palm({ x, scale }: { x: number; scale: number }) {
  return (
    <g transform={`translate(${x} 0) scale(${scale})`}>
      <path d="M-4,0Q-2,-60 8,-110h4Q4,-60 4,0Z" />
      {FROND_ANGLES.map((angle) => (
        <path
          key={angle}
          transform={`translate(10 -110) rotate(${angle}) scale(1 ${Math.abs(angle) > 90 ? -1 : 1})`}
          d="M0,0Q28,-17 54,13Q28,-3 0,0"
        />
      ))}
    </g>
  );
}

function Mosque({ x }: { x: number }) {
  return (
    <g transform={`translate(${x} 0) scale(0.8)`}>
      <path d="M-108,0V-46h-6v-8h228v8h-6V0ZM-1.5,-180h3v30h-3Z" />
      <circle cy={-167} r={4.5} />
      <path d={ONION_DOME} transform="translate(0 -53)" />
      {[-1, 1].map((side) => (
        <g key={side} transform={`scale(${side} 1)`}>
          <path d={ONION_DOME} transform="translate(82 -53) scale(0.38)" />
          <path d="M135,0L139,-88h-8v-6h8v-24h14v24h8v6h-8L157,0Z" />
          <path d={ONION_DOME} transform="translate(146 -117) scale(0.2 0.29)" />
        </g>
      ))}
      {WINDOW_XS.map((windowX) => (
        <path key={windowX} className={styles.window} d={`M${windowX - 7},-5v-17l7,-8l7,8v17Z`} />
      ))}
    </g>
  );
}

interface LandscapeProps {
  /** Positions along a horizon that is 1920 units wide. */
  mosqueX: number;
  palmXs: number[];
}

export const Landscape = memo(function Landscape({ mosqueX, palmXs }: LandscapeProps) {
  return (
    <svg className={styles.landscape} viewBox="0 -220 1920 220" aria-hidden>
      <path
        className={styles.hills}
        opacity={0.28}
        d="M0,0V-70C120,-130 220,-60 380,-54S620,-20 740,-56S1100,-60 1300,-30S1600,0 1720,-46S1860,-76 1920,-64V0Z"
      />
      <path
        className={styles.hills}
        opacity={0.85}
        d="M0,0V-30C160,-56 300,-14 520,-14S900,-34 1200,-18S1560,0 1720,-18S1880,-32 1920,-28V0Z"
      />
      <Mosque x={mosqueX} />
      {palmXs.map((x, index) => (
        <Palm key={x} x={x} scale={index % 2 ? 0.8 : 1.1} />
      ))}
    </svg>
  );
});
