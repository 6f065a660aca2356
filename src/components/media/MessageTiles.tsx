export function MessageTiles() {
  return null;
}
