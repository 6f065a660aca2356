export function FinanceScreen() {
  return null;
}
