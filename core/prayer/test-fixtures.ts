import type { PrayerDay, PrayerSchedule, PrayerSettings } from './types';
import { addDays } from '../time/site-time';

export function buildPrayerSettings(fields: Partial<PrayerSettings> = {}): PrayerSettings {
  return {
    version: 1,
    zone: 'SGR03',
    locationName: 'Petaling',
    regionName: 'Selangor',
    autoUpdate: true,
    calculationMethod: 'muslimWorldLeague',
    asrSchool: 'shafi',
    highLatitudeRule: 'middleOfTheNight',
    iqamahMin: { subuh: 10, zohor: 10, asar: 10, maghrib: 10, isyak: 10 },
    iqamahFixedTimes: { subuh: null, zohor: null, asar: null, maghrib: null, isyak: null },
    dhuhaOffsetMin: null,
    isyraqOffsetMin: 16,
    alarms: { syuruk: 'none', isyraq: 'none', dhuha: 'none', azan: 'chime', iqamah: 'beep' },
    preAzanMin: 5,
    azanMin: 3,
    prayerMin: 10,
    khutbahMin: 45,
    tarawihMin: 0,
    jumaatEnabled: true,
    hijriAdjustmentDays: 0,
    hijriChangesAtMaghrib: true,
    uses24HourClock: false,
    ...fields,
  };
}

export function buildPrayerDay(date: string, fields: Partial<PrayerDay> = {}): PrayerDay {
  return {
    date,
    zone: 'SGR03',
    importId: null,
    hijriDate: '1448-08-01',
    imsak: '06:00',
    subuh: '06:10',
    syuruk: '07:20',
    isyraq: '07:36',
    dhuha: '07:45',
    zohor: '13:20',
    asar: '16:45',
    maghrib: '19:20',
    isyak: '20:35',
    ...fields,
  };
}

function buildPrayerDays(firstDate: string, dayCount: number): PrayerDay[] {
  return Array.from({ length: dayCount }, (_, index) => buildPrayerDay(addDays(firstDate, index)));
}

/** Defaults to the week from Saturday 9 January 2027 in Malaysia. */
export function buildPrayerSchedule(
  fields: Partial<PrayerSchedule> = {},
  settings: Partial<PrayerSettings> = {},
): PrayerSchedule {
  return {
    timeZone: 'Asia/Kuala_Lumpur',
    isInternational: false,
    settings: buildPrayerSettings(settings),
    days: buildPrayerDays('2027-01-09', 7),
    firstMissingDate: null,
    manualPrayers: [],
    sounds: [],
    ...fields,
  };
}

/** Converts 'YYYY-MM-DD HH:mm[:ss]' in Malaysia to epoch milliseconds. */
export function parseMalaysianTime(text: string): number {
  return Date.parse(`${text.replace(' ', 'T')}+08:00`);
}
