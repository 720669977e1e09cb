// SCAFFOLD
export function TransferSettings() {
  return null;
}
