import { type Direction, getTextDirection } from '@core/text/direction';

export interface TickerRun {
  direction: Direction;
  messages: string[];
}

/** Groups messages by reading direction, because one line can scroll only one way at a time. */
export function groupByDirection(messages: string[]): TickerRun[] {
  return [...Map.groupBy(messages, getTextDirection)].map(([direction, group]) => ({
    direction,
    messages: group,
  }));
}
