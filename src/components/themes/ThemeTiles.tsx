export function ThemeTiles() {
  return null;
}
