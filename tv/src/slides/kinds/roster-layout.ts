import type { Schemas } from '@core/api/types';
import { addDays } from '@core/time/site-time';

export type RosterSlot = Pick<Schemas['RosterSlotResponse'], 'date' | 'duty' | 'personName'>;

/** Consecutive dates on which the same people have the duties. */
export interface RosterRun {
  firstDate: string;
  lastDate: string;
  /** One entry for each duty. */
  names: string[];
}

const DUTIES_PER_TABLE = 2;

/** Splits duties that recur into tables, and returns the slots of one-day duties apart. */
export function splitRoster(slots: RosterSlot[]): { tables: string[][]; singles: RosterSlot[] } {
  const recurringDuties = [...Map.groupBy(slots, ({ duty }) => duty)]
    .filter(([, group]) => new Set(group.map(({ date }) => date)).size > 1)
    .map(([duty]) => duty);
  const tables = Map.groupBy(recurringDuties, (_, index) => Math.floor(index / DUTIES_PER_TABLE));
  const singles = slots.filter(({ duty }) => !recurringDuties.includes(duty));
  return { tables: [...tables.values()], singles };
}

/** slots must be in date order. Today keeps a row of its own. */
export function listRuns(slots: RosterSlot[], duties: string[], today: string): RosterRun[] {
  const dutySlots = slots.filter(({ duty }) => duties.includes(duty));
  const runs: RosterRun[] = [];
  for (const [date, daySlots] of Map.groupBy(dutySlots, (slot) => slot.date)) {
    const names = duties.map((duty) =>
      daySlots.flatMap((slot) => (slot.duty === duty ? slot.personName : [])).join(', '),
    );
    const run = runs.at(-1);
    const isAdjacent = run && run.lastDate !== today && addDays(run.lastDate, 1) === date;
    if (isAdjacent && run.names.every((name, index) => name === names[index])) run.lastDate = date;
    else runs.push({ firstDate: date, lastDate: date, names });
  }
  return runs;
}
