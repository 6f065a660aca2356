import { memo } from 'react';

import { buildStarPoints } from '../../components/Star';
import type { OrnamentProps } from '../types';
import styles from './Arch.module.css';

const APEX_Y = 26;
const LAMP_Y = 196;
// Control points of one half of the arch, as fractions of its half-width and of its rise.
const HALF_CURVE = [
  [1, 0],
  [1, 0.3],
  [0.87, 0.49],
  [0.62, 0.62],
  [0.38, 0.745],
  [0.14, 0.81],
] as const;

function buildArchPath({ width, height }: OrnamentProps, inset: number): string {
  const centre = width / 2;
  const outerHalfWidth = centre - Math.max(34, (width - 800) * 0.12);
  const halfWidth = outerHalfWidth - inset;
  const springY = Math.min(480, outerHalfWidth * 0.86);
  const apexY = APEX_Y + inset * 1.22;
  const listPoints = (side: number) =>
    HALF_CURVE.map(
      ([x, y]) => `${centre + side * halfWidth * x},${springY - (springY - apexY) * y}`,
    );
  const [start, ...curve] = [...listPoints(-1), `${centre},${apexY}`, ...listPoints(1).reverse()];
  return `M${centre - halfWidth},${height} L${start} C${curve.join(' ')} V${height}`;
}

export const Arch = memo(function Arch({ hasLamp, ...size }: OrnamentProps) {
  const innerPath = buildArchPath(size, 42);
  return (
    <div className={styles.lattice}>
      <div className={styles.stars} />
      <div className={styles.strapwork} />
      <svg {...size} aria-hidden>
        <path className={styles.band} d={buildArchPath(size, 0)} />
        <path className={styles.outline} d={buildArchPath(size, 0)} strokeWidth={5} />
        <path className={styles.beads} d={buildArchPath(size, 21)} />
      </svg>
      <div className={styles.niche} style={{ clipPath: `path('${innerPath}')` }} />
      <svg {...size} aria-hidden>
        <path className={styles.outline} d={innerPath} strokeWidth={2.5} />
        {hasLamp && (
          <g transform={`translate(${size.width / 2} ${LAMP_Y})`} strokeWidth={2.5}>
            <path className={styles.outline} d="M0,-118V-42" />
            <polygon className={styles.outline} points={buildStarPoints(42)} />
            <polygon className={styles.lamp} points={buildStarPoints(27)} />
          </g>
        )}
      </svg>
    </div>
  );
});
