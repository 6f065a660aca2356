import { createContext, use } from 'react';

import type { TvPrayerState } from '../prayer/usePrayerState';

/** The values that change every second. */
export interface BoardState {
  now: number;
  today: string;
  prayer: TvPrayerState;
}

export const BoardContext = createContext<BoardState | undefined>(undefined);

export function useBoardState(): BoardState {
  const state = use(BoardContext);
  if (!state) throw new Error('useBoardState requires a BoardProvider ancestor.');
  return state;
}
