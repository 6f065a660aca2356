export function PrayerBanners() {
  return null;
}
