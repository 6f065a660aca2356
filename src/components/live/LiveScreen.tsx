export function LiveScreen() {
  return null;
}
