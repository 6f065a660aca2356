import type { EntityName, Schemas } from '../api/types';

export type KuliahSession = Schemas['KuliahSessionResponse'];
export type KuliahSuspension = Schemas['KuliahSuspensionResponse'];
export type Speaker = Schemas['SpeakerResponse'];
export type Kitab = Schemas['KitabResponse'];
export type Programme = Schemas['ProgrammeResponse'];
export type CalendarEntry = Schemas['CalendarEntry'];
export type RosterSlot = Schemas['RosterSlotResponse'];
export type Task = Schemas['TaskResponse'];
export type PrayerAnchor = Schemas['PrayerAnchor'];
export type RepeatRule = Schemas['RepeatRule'];

export const PRAYER_ANCHORS = [
  'subuh',
  'dhuha',
  'zohor',
  'asar',
  'maghrib',
  'isyak',
] as const satisfies readonly PrayerAnchor[];

/** A change to any of these can change a session's response. */
export const KULIAH_ENTITIES: EntityName[] = [
  'Kitab',
  'KuliahSeries',
  'KuliahSession',
  'KuliahSuspension',
  'Speaker',
];

/** A change to any of these can change the calendar's events, holidays or Hijri dates. */
export const CALENDAR_ENTITIES: EntityName[] = [
  'Box',
  'CalendarEvent',
  'PrayerImport',
  'PrayerSettings',
];
