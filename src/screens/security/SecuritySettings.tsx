// SCAFFOLD
export function SecuritySettings() {
  return null;
}
