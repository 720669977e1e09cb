// SCAFFOLD
export function PurchaseSettings() {
  return null;
}
