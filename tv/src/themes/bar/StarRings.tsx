import { memo } from 'react';

import { buildStarPoints } from '../../components/Star';
import type { OrnamentProps } from '../types';
import styles from './StarRings.module.css';

const RADII = [210, 290, 370, 490, 630];

export const StarRings = memo(function StarRings({ width, height }: OrnamentProps) {
  return (
    <div className={styles.ground}>
      <svg width={width} height={height} aria-hidden>
        <g transform={`translate(${width - 300} ${height * 0.54})`}>
          {RADII.map((radius) => (
            <polygon key={radius} points={buildStarPoints(radius)} />
          ))}
        </g>
      </svg>
    </div>
  );
});
