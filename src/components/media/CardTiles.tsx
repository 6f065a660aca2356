export function CardTiles() {
  return null;
}
