// SCAFFOLD
export function IndexSettings() {
  return null;
}
