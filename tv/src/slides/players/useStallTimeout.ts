import { useState } from 'react';

import { useTimeout, useTurn } from '../../rotation/turn';

const STALL_TIMEOUT_MS = 10_000;

/** Fails the slide when playback stops advancing. Returns the function that reports the position. */
export function useStallTimeout(): (positionSec: number) => void {
  const [wholeSeconds, setWholeSeconds] = useState(0);
  useTimeout(useTurn().fail, STALL_TIMEOUT_MS, wholeSeconds);
  return (positionSec) => setWholeSeconds(Math.floor(positionSec));
}
