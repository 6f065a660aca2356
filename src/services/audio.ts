import type { BoxSource } from './media';

/** A bundled asset, or a file on the box. */
export type SoundSource = string | BoxSource;

export interface AudioServices {
  /** Starts playback and returns a function that stops it and frees the player. */
  playSound: (source: SoundSource, onEnd: () => void) => () => void;
}
