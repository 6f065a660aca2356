export function SiteSettingsSection() {
  return null;
}
