/** Sketches of the six layouts on a canvas of 160 x 90, in the order in which they are painted. */
import type { ThemeBase } from '@core/theme/definitions';
import type { Palette } from '@core/theme/palette';

interface Miniature {
  /** The background, from top to bottom, when the theme keeps its own colours. */
  gradient?: [string, string, ...string[]];
  shapes: [colour: keyof Palette, path: string][];
  clock: { x: number; y: number; size: number };
}

function drawBox(x: number, y: number, width: number, height: number): string {
  return `M${x},${y}h${width}v${height}h${-width}Z`;
}

function drawSeries(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

function drawDiamond(x: number, y: number): string {
  return `M${x},${y - 3}l3,3l-3,3l-3,-3Z`;
}

export const MINIATURES: Record<ThemeBase, Miniature> = {
  mihrab: {
    shapes: [
      [
        'surface',
        drawSeries(60, (index) =>
          drawDiamond(58 + (index % 12) * 9, 5 + Math.floor(index / 12) * 9),
        ),
      ],
      ['ornament', 'M58,90V42C58,18 92,17 106,3C120,17 154,18 154,42V90Z'],
      ['highlight', 'M60,90V42C60,20 93,19 106,6C119,19 152,20 152,42V90Z'],
      ['text', drawDiamond(106, 22) + drawBox(78, 38, 56, 7) + drawBox(86, 49, 40, 7)],
      [
        'textMuted',
        drawBox(82, 64, 48, 3) + drawSeries(5, (index) => drawBox(7, 37 + index * 10, 38, 3)),
      ],
      ['accent', drawBox(3, 63, 46, 10)],
    ],
    clock: { x: 26, y: 25, size: 18 },
  },
  bar: {
    shapes: [
      ['highlight', drawBox(0, 0, 160, 62)],
      ['text', drawBox(10, 15, 92, 10) + drawBox(10, 29, 64, 10)],
      [
        'textMuted',
        drawBox(10, 46, 80, 3) + drawSeries(6, (index) => drawBox(54 + index * 18, 74, 11, 6)),
      ],
      ['accent', drawBox(104, 62, 19, 28)],
    ],
    clock: { x: 26, y: 83, size: 18 },
  },
  flipboard: {
    shapes: [
      ['highlight', drawSeries(8, (index) => drawBox(6 + index * 18.7, 27, 17, 16))],
      [
        'highlight',
        drawSeries(84, (index) =>
          drawBox(6 + (index % 21) * 7.1, 49 + Math.floor(index / 21) * 9, 6, 8),
        ),
      ],
      [
        'text',
        drawBox(6, 10, 54, 7) + drawSeries(8, (index) => drawBox(10 + index * 18.7, 33, 9, 5)),
      ],
      ['accent', drawBox(80.8, 27, 17, 16)],
    ],
    clock: { x: 131, y: 21, size: 20 },
  },
  horizon: {
    gradient: ['#101A4E', '#553C8C', '#B44E72', '#FBB273', '#FBB273'],
    shapes: [
      ['text', `${drawBox(8, 14, 70, 7)}${drawBox(8, 25, 48, 7)}M122,62a5,5 0 1 0 0.1,0Z`],
      [
        'background',
        'M0,68H68V54l2,-4l2,4V68h3V61h5C76,55 84,53 86,48C88,53 96,55 92,61h5v7h3V54l2,-4l2,4V68H160V90H0Z',
      ],
      ['textMuted', drawSeries(8, (index) => drawBox(8 + index * 19, 77, 11, 5))],
      ['accent', drawBox(119, 73, 17, 13)],
    ],
    clock: { x: 131, y: 25, size: 20 },
  },
  songket: {
    shapes: [
      [
        'ornament',
        drawSeries(40, (index) => drawDiamond(4 + (index % 20) * 8, index < 20 ? 4 : 86)),
      ],
      [
        'ornament',
        drawSeries(
          8,
          (index) => `M0,${9 + index * 9}l9,4.5l-9,4.5ZM160,${9 + index * 9}l-9,4.5l9,4.5Z`,
        ),
      ],
      [
        'highlight',
        drawSeries(8, (index) => drawBox(index < 4 ? 12 : 128, 10 + (index % 4) * 18, 20, 16)),
      ],
      ['highlight', drawBox(35, 32, 90, 48)],
      ['text', drawBox(50, 44, 60, 7) + drawBox(60, 55, 40, 7) + drawBox(37, 18, 36, 5)],
      ['accent', drawBox(128, 46, 20, 16)],
    ],
    clock: { x: 104, y: 27, size: 17 },
  },
  paper: {
    shapes: [
      ['text', drawBox(8, 8, 40, 4) + drawBox(8, 16, 94, 1) + drawBox(107, 6, 0.6, 72)],
      ['text', drawBox(8, 28, 80, 9) + drawBox(8, 41, 56, 9)],
      [
        'textMuted',
        drawBox(8, 58, 84, 3) + drawSeries(5, (index) => drawBox(114, 33 + index * 10, 38, 3)),
      ],
      ['highlight', drawBox(0, 82, 160, 8)],
      ['accent', drawBox(111, 59, 44, 10)],
    ],
    clock: { x: 133, y: 24, size: 18 },
  },
};
