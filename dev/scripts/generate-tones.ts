/** Synthesizes the built-in prayer sounds into core/prayer/sounds. Requires ffmpeg. */
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../box/paths';

interface Tone {
  durationSec: number;
  /** Start time in seconds and fundamental frequency in hertz. */
  notes: [number, number][];
  /** Frequency ratio, amplitude and decay rate per second. */
  partials: [number, number, number][];
}

const DRUM_STRIKE_TIMES = [0, 0.9, 1.7, 2.35, 2.85, 3.25, 3.55, 3.8, 4.8];

// prettier-ignore
const TONES: Record<string, Tone> = {
  beep: { durationSec: 2, notes: [[0, 880], [0.5, 880], [1, 880]], partials: [[1, 0.7, 7]] },
  chime: {
    durationSec: 5,
    notes: [[0, 523.25], [0.6, 659.25], [1.2, 783.99]],
    partials: [[1, 0.42, 1.4], [2, 0.1, 2.8], [3, 0.04, 5]],
  },
  soft: {
    durationSec: 4,
    notes: [[0, 440], [0.9, 349.23]],
    partials: [[1, 0.45, 1.8], [4, 0.05, 9]],
  },
  drum: {
    durationSec: 6,
    notes: DRUM_STRIKE_TIMES.map((time) => [time, 110]),
    partials: [[1, 0.4, 6], [1.59, 0.22, 9], [2.14, 0.14, 13], [3.16, 0.08, 22]],
  },
};

const ATTACK_RATE = 300;

function buildExpression({ notes, partials }: Tone): string {
  const terms = notes.flatMap(([startSec, frequency]) => {
    const elapsed = `max(t-${startSec},0)`;
    return partials.map(
      ([ratio, amplitude, decayRate]) =>
        `${amplitude}*(1-exp(-${ATTACK_RATE}*${elapsed}))*exp(-${decayRate}*${elapsed})` +
        `*sin(2*PI*${frequency * ratio}*${elapsed})`,
    );
  });
  return terms.join('+');
}

for (const [name, tone] of Object.entries(TONES)) {
  const source = `aevalsrc='${buildExpression(tone)}':d=${tone.durationSec}`;
  const outputPath = path.join(ROOT_DIRECTORY, 'core', 'prayer', 'sounds', `${name}.mp3`);
  const encoding = ['-b:a', '48k', '-bitexact'];
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-y',
    '-f',
    'lavfi',
    '-i',
    source,
    ...encoding,
    outputPath,
  ]);
}
