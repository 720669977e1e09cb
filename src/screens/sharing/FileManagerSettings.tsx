// SCAFFOLD
export function FileManagerSettings() {
  return null;
}
