import type { EntityName, Schemas } from '../api/types';

export type PrayerSchedule = Schemas['PrayerSchedule'];
export type PrayerSettings = Schemas['PrayerSettingsResponse'];
export type PrayerDay = Schemas['PrayerDayResponse'];
export type ManualPrayer = Schemas['ManualPrayerResponse'];
export type AlarmEvent = keyof Schemas['PrayerAlarms'];

/** A change to any of these can change the schedule. */
export const PRAYER_SCHEDULE_ENTITIES: EntityName[] = [
  'Box',
  'ClockConfirmation',
  'ManualPrayer',
  'PrayerImport',
  'PrayerSettings',
  'PrayerSound',
];

/** The five prayers with an azan and an iqamah. */
export const PRAYERS = ['subuh', 'zohor', 'asar', 'maghrib', 'isyak'] as const;
export type Prayer = (typeof PRAYERS)[number];

/** Every time of a day, in order. */
export const TIME_KEYS = [
  'imsak',
  'subuh',
  'syuruk',
  'isyraq',
  'dhuha',
  'zohor',
  'asar',
  'maghrib',
  'isyak',
] as const;
export type TimeKey = (typeof TIME_KEYS)[number];

/** What a time is called. Zohor is 'jumaat' on a Friday at a site that holds it. */
export type TimeLabel = TimeKey | 'jumaat';

export interface TimeEntry<Key extends TimeKey = TimeKey> {
  key: Key;
  label: TimeLabel;
  /** The date of the PrayerDay, which an Isyak after midnight keeps. */
  date: string;
  /** 'HH:mm' at the site. */
  time: string;
  /** Epoch milliseconds. */
  at: number;
}

export interface PrayerEntry extends TimeEntry<Prayer> {
  /** Null for Jumaat, where the khutbah replaces the countdown. */
  iqamah: { time: string; at: number } | null;
}

export type DayEntries = { [Key in TimeKey]: Key extends Prayer ? PrayerEntry : TimeEntry<Key> };

export interface HijriDate {
  year: number;
  month: number;
  day: number;
}

interface Interval {
  startAt: number;
  endAt: number;
}

export type PrayerPhaseLabel = TimeLabel | ManualPrayer['kind'];

export type TimedPhase = Interval &
  (
    | { name: 'pre_azan' | 'azan' | 'iqamah_countdown' | 'khutbah'; prayer: PrayerEntry }
    | { name: 'prayer'; label: PrayerPhaseLabel }
  );

export type Phase = TimedPhase | { name: 'normal' };
