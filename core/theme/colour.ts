/** sRGB arithmetic on '#RRGGBB' strings. Contrast follows WCAG 2. */

export const BLACK = '#000000';
export const WHITE = '#FFFFFF';
export const MIN_CONTRAST = 4.5;

const MIX_STEP_COUNT = 50;

function parseChannels(colour: string): number[] {
  return [1, 3, 5].map((index) => parseInt(colour.slice(index, index + 2), 16));
}

function formatChannels(channels: number[]): string {
  const digits = channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0'));
  return `#${digits.join('')}`.toUpperCase();
}

function getLuminance(colour: string): number {
  const [red = 0, green = 0, blue = 0] = parseChannels(colour)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** ratio 0 returns from, and ratio 1 returns to. */
export function mixColours(from: string, to: string, ratio: number): string {
  const targets = parseChannels(to);
  return formatChannels(
    parseChannels(from).map((channel, index) => channel + (targets[index]! - channel) * ratio),
  );
}

/** Multiplies each channel, which brightens a dark colour without greying it. */
export function scaleColour(colour: string, factor: number): string {
  return formatChannels(parseChannels(colour).map((channel) => Math.min(255, channel * factor)));
}

/** Returns black or white, whichever has more contrast with colour. */
export function getOppositeExtreme(colour: string): string {
  return getContrast(colour, WHITE) >= getContrast(colour, BLACK) ? WHITE : BLACK;
}

/** Returns the smallest ratio in 0..1 that satisfies predicate, or 1. */
export function findMinimumRatio(predicate: (ratio: number) => boolean): number {
  for (let step = 0; step < MIX_STEP_COUNT; step++) {
    if (predicate(step / MIX_STEP_COUNT)) return step / MIX_STEP_COUNT;
  }
  return 1;
}

export function isReadable(colour: string, others: string[], minContrast = MIN_CONTRAST): boolean {
  return others.every((other) => getContrast(colour, other) >= minContrast);
}

/** Moves colour towards target just far enough to reach minContrast with each of others. */
export function correctContrast(
  colour: string,
  target: string,
  others: string[],
  minContrast = MIN_CONTRAST,
): string {
  const mixWithTarget = (ratio: number) => mixColours(colour, target, ratio);
  return mixWithTarget(
    findMinimumRatio((ratio) => isReadable(mixWithTarget(ratio), others, minContrast)),
  );
}
