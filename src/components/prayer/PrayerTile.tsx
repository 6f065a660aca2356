export function PrayerTile() {
  return null;
}
