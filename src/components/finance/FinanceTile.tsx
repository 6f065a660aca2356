export function FinanceTile() {
  return null;
}
