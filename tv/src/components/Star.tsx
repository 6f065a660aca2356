import type { SVGProps } from 'react';

const INNER_RADIUS_RATIO = 0.765;

/** The vertices of an eight-pointed star of the given radius around the origin. */
export function buildStarPoints(radius: number): string {
  return Array.from({ length: 16 }, (_, index) => {
    const distance = index % 2 ? radius * INNER_RADIUS_RATIO : radius;
    const angle = (index * Math.PI) / 8;
    return `${(distance * Math.cos(angle)).toFixed(1)},${(distance * Math.sin(angle)).toFixed(1)}`;
  }).join(' ');
}

const POINTS = buildStarPoints(47);

interface StarProps extends SVGProps<SVGSVGElement> {
  size?: number | string;
  isOutline?: boolean;
}

/** An eight-pointed star in the current text colour. Children draw in a box from -50 to 50. */
export function Star({ size = '1em', isOutline = false, children, ...props }: StarProps) {
  return (
    <svg viewBox="-50 -50 100 100" width={size} height={size} aria-hidden {...props}>
      <polygon
        points={POINTS}
        fill={isOutline ? 'none' : 'currentColor'}
        stroke={isOutline ? 'currentColor' : 'none'}
        strokeWidth={2.5}
        vectorEffect="non-scaling-stroke"
      />
      {children}
    </svg>
  );
}
