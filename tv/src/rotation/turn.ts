import { createContext, use, useEffect, useEffectEvent } from 'react';

/** One showing of a slide. The slide ends it, since only it knows its pages or its length. */
export interface Turn {
  /** Increases with each turn, also when the only slide follows itself. */
  index: number;
  durationMs: number;
  finish: () => void;
  /** Ends the turn and leaves the slide out for a while. */
  fail: () => void;
}

export const TurnContext = createContext<Turn | undefined>(undefined);

export function useTurn(): Turn {
  const turn = use(TurnContext);
  if (!turn) throw new Error('useTurn requires a Slideshow ancestor.');
  return turn;
}

/** Calls onTimeout after timeoutMs. A change of resetKey starts the wait again. */
export function useTimeout(onTimeout: () => void, timeoutMs: number, resetKey: unknown): void {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), timeoutMs);
    return () => clearTimeout(timer);
  }, [timeoutMs, resetKey]);
}

/** Ends the turn of a slide that has one page. */
export function useFixedDuration(): void {
  const { finish, durationMs, index } = useTurn();
  useTimeout(finish, durationMs, index);
}
