export function KuliahTile() {
  return null;
}
