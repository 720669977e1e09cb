// SCAFFOLD
export function TransferOverlay() {
  return null;
}
