export function PrayerSettingsSection() {
  return null;
}
