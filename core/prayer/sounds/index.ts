/** dev/scripts/generate-tones.ts synthesizes these files. */
import type { Schemas } from '../../api/types';
import beep from './beep.mp3';
import chime from './chime.mp3';
import drum from './drum.mp3';
import soft from './soft.mp3';

export type BuiltInSound = Exclude<Schemas['BuiltInSound'], 'none'>;

/** Each value is a URL under Vite and an asset reference under Metro. */
export const BUILT_IN_SOUNDS: Record<BuiltInSound, string> = { chime, beep, soft, drum };

export function isBuiltInSound(soundId: string): soundId is BuiltInSound {
  return Object.keys(BUILT_IN_SOUNDS).includes(soundId);
}
