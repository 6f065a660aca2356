export function LiveTile() {
  return null;
}
