/** The four corners that a user marks on a timetable's picture. */
import type { Schemas } from '@core/api/types';

type Point = Schemas['TimetablePoint'];

// Above the box's own minimum, so that rounding cannot make it refuse the corners.
const MIN_MARKED_AREA = 0.025;

function isConvexAndClockwise(corners: Point[]): boolean {
  return corners.every((point, index) => {
    const [first = point, second = point] = [corners.at(index - 2), corners.at(index - 1)];
    const crossProduct =
      (second.x - first.x) * (point.y - second.y) - (second.y - first.y) * (point.x - second.x);
    return crossProduct >= MIN_MARKED_AREA;
  });
}

/** Coordinates are fractions of the picture. A move that would cross an edge is ignored. */
export function moveCorner(
  corners: Point[],
  index: number,
  changeX: number,
  changeY: number,
): Point[] {
  const clampFraction = (value: number) => Math.min(1, Math.max(0, value));
  const moved = corners.map((point, pointIndex) =>
    pointIndex === index
      ? { x: clampFraction(point.x + changeX), y: clampFraction(point.y + changeY) }
      : point,
  );
  return isConvexAndClockwise(moved) ? moved : corners;
}
