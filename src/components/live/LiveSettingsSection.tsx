export function LiveSettingsSection() {
  return null;
}
